import { deflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Bytes } from '../files/fileStorage';

const DEFLATE_METHOD = 8;

/**
 * A member that is pushed whole and wrapped in uncompressed deflate blocks. Streaming readers
 * reject a stored member whose size follows its data, and `Zip` would retain the buffers of a
 * `ZipDeflate` per member until the end.
 */
class UncompressedMember extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(chunk, { level: 0 }), isFinal);
  }
}

/** Writes a ZIP through `append`, one member at a time. */
export class ZipWriter {
  private readonly pendingChunks: Bytes[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly append: (bytes: Bytes) => Promise<void>) {}

  /** `writeContent` calls its argument with each part of the text. */
  async addText(
    name: string,
    writeContent: (write: (text: string) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const member = new ZipDeflate(name, { level: 1 });
    this.zip.add(member);
    await writeContent((text) => {
      member.push(strToU8(text));
      return this.flush();
    });
    member.push(new Uint8Array(), true);
    await this.flush();
  }

  addUncompressed(name: string, bytes: Bytes): Promise<void> {
    const member = new UncompressedMember(name);
    this.zip.add(member);
    member.push(bytes, true);
    return this.flush();
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async flush(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.append(chunk);
  }
}
