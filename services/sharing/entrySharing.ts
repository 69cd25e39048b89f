export type EntrySharing = object;
