import { FakeClipboard } from '../fakes/FakeClipboard';

export class BrowserClipboard extends FakeClipboard {
  override async copyText(text: string): Promise<void> {
    await super.copyText(text);
    await navigator.clipboard.writeText(text);
  }
}
