export const AXIS_SECTION_COUNT = 2;

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns a maximum that is at least every value and puts each tick on a round whole number. */
export function calculateAxisMaximum(values: number[]): number {
  const minimumStep = Math.max(1, ...values.map((value) => value / AXIS_SECTION_COUNT));
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minimumStep,
  );
  return (step ?? 10 * magnitude) * AXIS_SECTION_COUNT;
}
