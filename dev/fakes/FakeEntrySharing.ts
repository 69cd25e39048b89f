import type { EntrySharing } from '@/services/sharing/entrySharing';

export class FakeEntrySharing implements EntrySharing {}
