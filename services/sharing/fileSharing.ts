export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes. On Android the receiver can still be reading the file. */
  shareFile(file: SharedFile): Promise<void>;
}
