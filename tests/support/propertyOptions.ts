/** Keeps fast-check runs repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 870, numRuns: 200 };
