import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '../types';

// Readable while the screen is locked, so that audio and a last save can finish.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (name) => getItemAsync(name, options),
  set: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
};
