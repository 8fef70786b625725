export type FinderTables = object;
