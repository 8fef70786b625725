import type { VaultState } from '@grief/shared/vault/stored';
import { useEffect } from 'react';
import useSWR, { useSWRConfig, type ScopedMutator } from 'swr';
import type { LocalDatabase } from '../../device/abilities/database';
import { useDevice } from '../../device/context';
import { useSession } from '../app-services';
import type { UploadKind } from '../uploads/queue';
import { useAction, type Attempt } from '../use-action';
import { useServerData, type ServerData } from '../use-server-data';
import { useProfile, useUserData } from '../user-data';
import type { VaultClient } from './client';
import type { QueuedDocument } from './flows/uploads';
import { createVault, type Vault } from './flows/vault';
import { createKeyring, type Kept, type Keyring } from './keyring';

const STATE = 'vault/state';
export const DOCUMENTS = 'vault/documents';

export interface UserVault {
  keyring: Keyring;
  uploads: UploadKind<QueuedDocument>;
  /** Fetches the cryptography, the first time that it is needed. */
  load(): Promise<Vault>;
  refresh(): Promise<unknown>;
}

function createUserVault(client: VaultClient, mutate: ScopedMutator): UserVault {
  const load = async (): Promise<Vault> => createVault(client);
  return {
    keyring: client.keyring,
    uploads: {
      name: 'vault',
      finish: async (_api, queued) => (await load()).finishUpload(queued),
      refreshes: () => DOCUMENTS,
    },
    load,
    refresh: () => Promise.all([mutate(STATE), mutate(DOCUMENTS)]),
  };
}

/** Lasts as long as the user's database is open, whichever screens come and go. */
const vaults = new WeakMap<LocalDatabase, UserVault>();

export function useVault(): UserVault {
  const { database } = useUserData();
  const { keyStore, tabs } = useDevice();
  const { api, fetch } = useSession();
  const { mutate } = useSWRConfig();
  const userId = useProfile().id;
  const vault =
    vaults.get(database) ??
    createUserVault({ userId, api, fetch, keyring: createKeyring(keyStore, tabs, userId) }, mutate);
  vaults.set(database, vault);
  return vault;
}

export function useVaultState(): ServerData<VaultState> {
  return useServerData(STATE, (api) => api.vault.state());
}

export function useKeyring(): { data: Kept | undefined; error: unknown; mutate(): unknown } {
  const { keyring } = useVault();
  const { data, error, mutate } = useSWR('vault/keyring', keyring.read);
  useEffect(() => keyring.subscribe(() => void mutate()), [keyring, mutate]);
  return { data, error, mutate };
}

/** A `useAction` that runs a flow, fetches what it changed, and only then calls `onDone`. */
export function useVaultAction<Args extends unknown[], Result>(
  work: (vault: Vault, ...args: Args) => Promise<Result>,
  onDone?: (result: Result) => unknown,
): Attempt<Args> {
  const { load, refresh } = useVault();
  return useAction(async (...args: Args) => {
    const result = await work(await load(), ...args).finally(refresh);
    await onDone?.(result);
  });
}
