import type { View } from 'react-native';

import type { Bytes } from '@/services/files/fileStorage';
import type { EntrySharing, ShareContent, ShareResult } from '@/services/sharing/entrySharing';

export class FakeEntrySharing implements EntrySharing {
  fileRetentionMs = 0;
  /** How the system share sheet ends. */
  outcome: ShareResult | 'failed' = 'shared';
  /** The content of every share sheet that was opened, oldest first. */
  readonly shares: ShareContent[] = [];

  async openShareSheet(content: ShareContent): Promise<ShareResult> {
    if (this.outcome === 'failed') throw new Error('The share sheet is not available');
    this.shares.push(content);
    return this.outcome;
  }

  async captureView(_view: View): Promise<Bytes> {
    return new TextEncoder().encode('captured view');
  }
}
