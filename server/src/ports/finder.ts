export type FinderPorts = object;
