import type {
  Dictation,
  DictationErrorReason,
  DictationEvent,
  DictationListener,
} from '@/services/dictation/dictation';

const WORD_INTERVAL_MS = 350;
const LEVELS = [0.8, 0.45, 1, 0.6];

/** Speaks `script` one word at a time, with one segment per sentence. */
export class FakeDictation implements Dictation {
  script = 'I got out of bed on the first alarm. It was still dark, and I did it anyway.';
  errorReason: DictationErrorReason | null = null;
  private listener: DictationListener | null = null;
  private wordTimers: ReturnType<typeof setTimeout>[] = [];

  get isListening(): boolean {
    return this.listener !== null;
  }

  start(listener: DictationListener): void {
    this.listener = listener;
    if (this.errorReason) {
      this.emit({ type: 'error', reason: this.errorReason });
      this.stop();
      return;
    }
    this.emit({ type: 'start' });
    this.wordTimers = this.createScriptEvents().map((event, index) =>
      setTimeout(
        () => {
          this.emit({ type: 'level', level: LEVELS[index % LEVELS.length] ?? 0 });
          this.emit(event);
        },
        (index + 1) * WORD_INTERVAL_MS,
      ),
    );
  }

  stop(): void {
    this.wordTimers.forEach(clearTimeout);
    this.emit({ type: 'end' });
    this.listener = null;
  }

  emit(event: DictationEvent): void {
    this.listener?.(event);
  }

  private createScriptEvents(): DictationEvent[] {
    return this.script.split(/(?<=[.!?])\s+/).flatMap((sentence) => {
      const words = sentence.split(' ').filter(Boolean);
      return words.map((_, index) => ({
        type: index === words.length - 1 ? 'final' : 'partial',
        transcript: words.slice(0, index + 1).join(' '),
      }));
    });
  }
}
