import { hasLockTimeoutElapsed } from '@/utils/lockTimeout';

const START = { wallMs: 0, monotonicMs: 0 };

it.each([
  ['just under a minute', 59_999, 59_999, false],
  ['a minute', 60_000, 60_000, true],
  ['a minute during which the phone slept', 60_000, 500, true],
  ['an hour with the clock set back to hide it', 1000, 3_600_000, true],
  ['setting the clock back before the start', -1, 500, true],
])('after %s', (_description, wallMs, monotonicMs, expectedResult) => {
  expect(hasLockTimeoutElapsed(START, { wallMs, monotonicMs })).toBe(expectedResult);
});
