import type { Clipboard } from '@/services/clipboard/clipboard';

export class FakeClipboard implements Clipboard {}
