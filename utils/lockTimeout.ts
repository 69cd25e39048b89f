const LOCK_TIMEOUT_MS = 60_000;

/** The wall clock can be changed, and the monotonic clock stops while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** True when either clock has passed the timeout, or the wall clock has been set back. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
