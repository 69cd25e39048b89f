import type { FileSharing, SharedFile } from '@/services/sharing/fileSharing';

export class FakeFileSharing implements FileSharing {
  failsSharing = false;
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    if (this.failsSharing) throw new Error(`Failed to share ${file.fileName}`);
    this.sharedFiles.push(file);
  }
}
