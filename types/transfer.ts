import type { ImageSize } from '@/utils/imageSize';

import type { DateKey } from './entry';

export type SourceFormat = 'hanamaru' | 'dayOne' | 'daylio' | 'presently' | 'csv';

/** The order of the fields in a date such as 03/04/24. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** A date cell's `text`, with the distinct dates that it can mean. */
export interface AmbiguousDate {
  text: string;
  options: { order: DateOrder; date: DateKey }[];
}

export interface SourcePhoto {
  /** The name of the ZIP member, or null when the file does not contain the photo. */
  memberName: string | null;
  /** Set for Hanamaru's own photos, which are stored without re-encoding. */
  encodedSize?: ImageSize;
}

interface SourceContent {
  text: string;
  photos: SourcePhoto[];
}

export interface DatedSourceEntry extends SourceContent {
  id?: string;
  date: DateKey;
  createdAt: string;
  updatedAt: string;
}

interface UndatedSourceEntry extends SourceContent {
  date: null;
  /** Tells the user where the entry is in the file, and what its date field holds. */
  location: string;
}

/** One entry of an imported file, as plain text, before the diary's rules are applied. */
export type SourceEntry = DatedSourceEntry | UndatedSourceEntry;

export type OmissionReason =
  | 'unreadableDate'
  | 'futureDate'
  | 'tooLong'
  | 'dayFull'
  | 'tooManyPhotos'
  | 'missingPhotos'
  | 'unreadablePhotos'
  | 'dateTaken'
  | 'noText';

/** An entry that is left out or, with `photoCount`, that loses so many photos. */
export interface Omission {
  reason: OmissionReason;
  entry: SourceEntry;
  photoCount?: number;
}

export interface ImportPlan {
  /** One per date, oldest first. */
  entries: DatedSourceEntry[];
  /** The number of `entries` that join several source entries. */
  joinedDayCount: number;
  omissions: Omission[];
}

export interface ImportResult {
  entryCount: number;
  photoCount: number;
  /** Those that the plan could not predict. */
  omissions: Omission[];
}

export interface TransferProgress {
  phase: 'file' | 'entries' | 'checks' | 'photos' | 'saving' | 'printing';
  completedCount: number;
  /** 0 when the phase has no measurable progress. */
  totalCount: number;
}
