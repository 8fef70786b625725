import type { AudioAbilities } from '../abilities/audio';

export const audioAbilities: AudioAbilities = {};
