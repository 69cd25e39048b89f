import type { View } from 'react-native';

import type { Bytes } from '../files/fileStorage';

export interface ShareContent {
  message?: string;
  /** A JPEG file in the `temporary` directory. */
  imageUri?: string;
}

/** Android can also report `dismissed` after the user chose an app. */
export type ShareResult = 'shared' | 'dismissed';

export interface EntrySharing {
  /** How long the receiving app may still read `imageUri` after `openShareSheet` resolves. */
  readonly fileRetentionMs: number;
  openShareSheet(content: ShareContent): Promise<ShareResult>;
  /** Renders the whole of `view` as a JPEG, including any part that is scrolled out of sight. */
  captureView(view: View): Promise<Bytes>;
}
