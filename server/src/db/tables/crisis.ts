export type CrisisTables = object;
