import { SAMPLES } from '@/constants/samples';
import type { DateKey, Entry } from '@/types/entry';
import { addDaysToKey } from '@/utils/dateKey';
import { createEntry } from '@/utils/entry';

import { SEED_OPENINGS, SEED_REFLECTIONS } from './seedTexts';

// Cycled by entry index. 0, 2 and 6 reflections give 1, 2 and 3 stars.
const REFLECTION_COUNTS = [0, 2, 0, 0, 6, 2, 0, 2, 0, 3, 0, 6, 0];
// Cycled by entry index: the number of days back to the previous entry.
const DAY_STEPS = [
  1, 1, 1, 1, 1, 1, 2, 1, 1, 1, 1, 2, 1, 1, 3, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 1, 4,
];

const DEMO_OPENINGS = [...SEED_OPENINGS, ...SAMPLES.map((sample) => sample.text)];
// Cycled every 24 entries, so that the demo's months differ in average length.
const DEMO_LENGTH_FACTORS = [1, 1.1, 0.7, 0.4, 0.55, 0.25];

function generateText(entryIndex: number, isDemo = false): string {
  const openings = isDemo ? DEMO_OPENINGS : SEED_OPENINGS;
  const lengthFactor = isDemo
    ? (DEMO_LENGTH_FACTORS[Math.floor(entryIndex / 24) % DEMO_LENGTH_FACTORS.length] ?? 1)
    : 1;
  const reflectionCount = Math.round(
    (REFLECTION_COUNTS[entryIndex % REFLECTION_COUNTS.length] ?? 0) * lengthFactor,
  );
  const reflections = Array.from(
    { length: reflectionCount },
    (_, index) => SEED_REFLECTIONS[(entryIndex + index) % SEED_REFLECTIONS.length],
  );
  return [openings[entryIndex % openings.length], ...reflections].join('\n\n');
}

interface GenerationOptions {
  entryCount: number;
  latestDate: DateKey;
  /** Adds gaps and more variety in text and length. */
  isDemo?: boolean;
}

/** Returns a deterministic diary without images, newest first. */
export function generateEntries({ entryCount, latestDate, isDemo }: GenerationOptions): Entry[] {
  const entries: Entry[] = [];
  let date = latestDate;
  for (let index = 0; index < entryCount; index += 1) {
    const timestamp = new Date(`${date}T20:${10 + (index % 50)}`).toISOString();
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    entries.push(
      createEntry({
        id,
        date,
        text: generateText(index, isDemo),
        images: [],
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    );
    date = addDaysToKey(date, isDemo ? -(DAY_STEPS[index % DAY_STEPS.length] ?? 1) : -1);
  }
  return entries;
}
