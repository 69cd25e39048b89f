import type { Bytes } from '@/services/files/fileStorage';
import type { DocumentPicker, PickedDocument } from '@/services/transfer/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** The user's next selection. null cancels the picker. */
  nextFile: { name: string; bytes: Bytes } | null = null;
  readonly releasedNames: string[] = [];

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.nextFile) return null;
    const { name, bytes } = this.nextFile;
    return {
      name,
      byteCount: bytes.length,
      readRange: async (offset, length) => bytes.slice(offset, offset + length),
      release: async () => void this.releasedNames.push(name),
    };
  }
}
