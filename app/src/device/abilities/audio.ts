export type AudioAbilities = object;
