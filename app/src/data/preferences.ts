import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Tabs } from '../device/types';
import { createSignal } from './signal';

const PREFIX = 'preference:';
/** A link that was opened before signing in, such as an invitation. */
export const WAITING_LINK = 'waitingLink';

/** Small settings of this device, alike in all its tabs. They outlast sign-out, so a user's words never go here. */
export interface Preferences {
  get<T>(name: string): T | undefined;
  set(name: string, value: unknown): void;
  subscribe(onChange: () => void): () => void;
}

export async function loadPreferences(tabs: Tabs | null): Promise<Preferences> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const stored = (await AsyncStorage.multiGet(keys)).map(([key, json]) => [
    key.slice(PREFIX.length),
    JSON.parse(json ?? 'null'),
  ]);
  const values = createSignal<Record<string, unknown>>(Object.fromEntries(stored));
  const merge = (change: object): void => values.set({ ...values.get(), ...change });
  tabs?.listen('preference', merge);

  return {
    get: <T>(name: string) => values.get()[name] as T | undefined,
    set(name, value) {
      const key = PREFIX + name;
      // With storage full, a setting still holds until the app closes.
      (value === undefined
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value))
      ).catch(() => undefined);
      merge({ [name]: value });
      tabs?.tell('preference', { [name]: value });
    },
    subscribe: values.subscribe,
  };
}
