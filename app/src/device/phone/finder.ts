import type { FinderAbilities } from '../abilities/finder';

export const finderAbilities: FinderAbilities = {};
