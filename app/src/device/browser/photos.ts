import type { PhotoAbilities } from '../abilities/photos';

export const photoAbilities: PhotoAbilities = {};
