import type { Clipboard } from '@/services/clipboard/clipboard';

export class FakeClipboard implements Clipboard {
  readonly copiedTexts: string[] = [];

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }
}
