import type { FileSharing } from '@/services/sharing/fileSharing';

export class FakeFileSharing implements FileSharing {}
