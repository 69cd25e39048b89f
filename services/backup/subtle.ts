export type Subtle = object;
