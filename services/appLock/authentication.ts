export type Authentication = object;
