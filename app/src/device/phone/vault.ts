import type { VaultAbilities } from '../abilities/vault';

export const vaultAbilities: VaultAbilities = {};
