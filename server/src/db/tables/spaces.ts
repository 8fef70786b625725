export type SpaceTables = object;
