import type { SharedFile } from '@/services/sharing/fileSharing';

import { FakeFileSharing } from '../fakes/FakeFileSharing';

/** Downloads the file. A page cannot write a PDF, so a book arrives as the HTML that it prints. */
export class BrowserFileSharing extends FakeFileSharing {
  override async shareFile(file: SharedFile): Promise<void> {
    await super.shareFile(file);
    const download = file.fileName.replace(/\.pdf$/, '.html');
    Object.assign(document.createElement('a'), { href: file.uri, download }).click();
  }
}
