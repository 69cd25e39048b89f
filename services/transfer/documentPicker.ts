import type { Bytes } from '../files/fileStorage';

/** A file that is read in ranges, because it can be larger than memory. */
export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(offset: number, length: number): Promise<Bytes>;
  /** Deletes the app's copy of the file. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
