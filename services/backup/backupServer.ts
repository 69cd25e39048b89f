import type { Bytes } from '../files/fileStorage';

/** Injected because in JavaScript each of these blocks Hermes noticeably on a long document. */
export interface ByteCodec {
  encodeBase64(bytes: Bytes): string;
  decodeBase64(text: string): Bytes;
  decodeUtf8(buffer: ArrayBuffer): string;
}

/** The address of the backup server, and the platform functions that exchange data with it. */
export interface BackupServer {
  /** Without a trailing slash. null when the build has no usable address. */
  url: string | null;
  fetch(url: string, init: RequestInit): Promise<Response>;
  codec: ByteCodec;
}
