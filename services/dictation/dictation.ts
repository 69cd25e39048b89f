export type Dictation = object;
