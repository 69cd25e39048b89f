import type { ImagePicker, ImagePickerResult } from '@/services/images/imagePicker';

export class FakeImagePicker implements ImagePicker {
  isDenied = false;
  /** The user's next selection. */
  nextUris = ['file:///picked/photo.jpg'];
  pendingUris: string[] = [];
  readonly releasedUris: string[] = [];

  async pickFromLibrary(maxCount: number): Promise<ImagePickerResult> {
    if (this.isDenied) return { kind: 'denied' };
    return { kind: 'picked', uris: (await this.selectUris(maxCount)).slice(0, maxCount) };
  }

  takePhoto(): Promise<ImagePickerResult> {
    return this.pickFromLibrary(1);
  }

  async getPendingUris(): Promise<string[]> {
    return this.pendingUris.splice(0);
  }

  async releaseUri(uri: string): Promise<void> {
    this.releasedUris.push(uri);
  }

  protected async selectUris(_maxCount: number): Promise<string[]> {
    return this.nextUris;
  }
}
