import type { DateKey, Rating } from './entry';

export type StatsRange = '4weeks' | '6months' | '12months';

/** The values of one entry that Stats aggregates. */
export interface EntryMetrics {
  date: DateKey;
  rating: Rating;
  wordCount: number;
}

/** A calendar week or month, inclusive at both ends. */
export interface Period {
  unit: 'week' | 'month';
  startDate: DateKey;
  endDate: DateKey;
}

export interface PeriodBucket extends Period {
  entryCount: number;
  /** Rounded to a whole number. null when the period has no entry. */
  averageWordCount: number | null;
}
