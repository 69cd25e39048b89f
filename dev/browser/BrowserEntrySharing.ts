import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Bytes } from '@/services/files/fileStorage';

import { FakeEntrySharing } from '../fakes/FakeEntrySharing';

export class BrowserEntrySharing extends FakeEntrySharing {
  override async captureView(view: View): Promise<Bytes> {
    const dataUri = await captureRef(view, { format: 'jpg', result: 'data-uri' });
    return new Uint8Array(await (await fetch(dataUri)).arrayBuffer());
  }
}
