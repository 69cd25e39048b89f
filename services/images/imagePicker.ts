export type ImagePickerResult = { kind: 'picked'; uris: string[] } | { kind: 'denied' };

/** A canceled picker returns `picked` with no URIs. */
export interface ImagePicker {
  pickFromLibrary(maxCount: number): Promise<ImagePickerResult>;
  takePhoto(): Promise<ImagePickerResult>;
  /** Returns the selection of a picker during which Android killed the app. */
  getPendingUris(): Promise<string[]>;
  /** Deletes the cache file behind a returned URI. */
  releaseUri(uri: string): Promise<void>;
}
