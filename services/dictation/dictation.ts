export type DictationErrorReason = 'denied' | 'offline' | 'silence' | 'unavailable';

/**
 * Speech arrives in segments. A `partial` replaces the previous one of its segment, and a `final`
 * closes the segment. The last segment may get no `final`. Every session ends with one `end`.
 */
export type DictationEvent =
  | { type: 'start' }
  | { type: 'partial' | 'final'; transcript: string }
  /** `level` is the input volume, from 0 to 1. */
  | { type: 'level'; level: number }
  | { type: 'error'; reason: DictationErrorReason }
  | { type: 'end' };

export type DictationListener = (event: DictationEvent) => void;

export interface Dictation {
  /** Asks for permission when needed, then listens until `stop` or an error. */
  start(listener: DictationListener): void;
  stop(): void;
}
