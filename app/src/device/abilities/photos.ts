export type PhotoAbilities = object;
