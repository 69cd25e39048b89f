import type { DocumentPicker, PickedDocument } from '@/services/transfer/documentPicker';

import { chooseFiles } from './chooseFiles';

export class BrowserDocumentPicker implements DocumentPicker {
  async pickDocument(): Promise<PickedDocument | null> {
    const [file] = await chooseFiles({});
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readRange: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: async () => undefined,
    };
  }
}
