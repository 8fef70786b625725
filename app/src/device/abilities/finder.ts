export type FinderAbilities = object;
