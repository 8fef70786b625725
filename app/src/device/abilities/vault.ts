export type VaultAbilities = object;
