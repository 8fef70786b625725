import type { AccountAbilities } from '../abilities/accounts';

export const accountAbilities: AccountAbilities = {};
