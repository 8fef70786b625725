import { oneAtATime } from '@grief/shared/in-turn';
import type { KeyPair } from '@grief/shared/vault/crypto';
import type { KeyStore } from '../../device/abilities/vault';
import type { Tabs } from '../../device/types';
import { createSignal } from '../signal';

export interface HeldKey extends KeyPair {
  id: string;
}

export interface Kept {
  /** The user's keys. Retired ones stay, because something may still open with them. */
  keys: HeldKey[];
  /** The one-time key of this device's open request. It bears the request's id. */
  request?: HeldKey;
  /** A recovery code that has been shown but not yet put to use. Someone may be half-way through copying it. */
  draftCode?: string;
}

/** One user's secrets on this device. They outlast signing out. */
export interface Keyring {
  read(): Promise<Kept>;
  change(update: (kept: Kept) => Partial<Kept>): Promise<void>;
  wipe(): Promise<void>;
  subscribe(onChange: () => void): () => void;
}

export function createKeyring(store: KeyStore, tabs: Tabs | null, userId: string): Keyring {
  const name = `vault-keys.${userId}`;
  const changes = createSignal(undefined);
  const inTurn = oneAtATime();

  async function read(): Promise<Kept> {
    const stored = await store.get(name);
    return stored ? JSON.parse(stored) : { keys: [] };
  }

  async function write(work: () => Promise<void>): Promise<void> {
    await (tabs?.takeTurn(name, work) ?? inTurn(work));
    changes.set(undefined);
    tabs?.tell(name);
  }

  return {
    read,
    change: (update) =>
      write(async () => {
        const kept = await read();
        await store.set(name, JSON.stringify({ ...kept, ...update(kept) }));
      }),
    wipe: () => write(() => store.remove(name)),
    subscribe(onChange) {
      const stops = [changes.subscribe(onChange), tabs?.listen(name, onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
  };
}
