import { FakeImagePicker } from '../fakes/FakeImagePicker';
import { chooseFiles } from './chooseFiles';

export class BrowserImagePicker extends FakeImagePicker {
  override async releaseUri(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  protected override async selectUris(maxCount: number): Promise<string[]> {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.map((file) => URL.createObjectURL(file));
  }
}
