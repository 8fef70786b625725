export type AccountAbilities = object;
