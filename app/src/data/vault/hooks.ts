import type { VaultState } from '@grief/shared/vault/stored';
import { useEffect } from 'react';
import useSWR, { useSWRConfig, type ScopedMutator } from 'swr';
import { useDevice } from '../../device/context';
import { useSession } from '../app-services';
import type { UploadKind } from '../uploads/queue';
import { useAction, type Attempt } from '../use-action';
import { useServerData, type ServerData } from '../use-server-data';
import { useProfile, useUserData, type UserData } from '../user-data';
import type { VaultClient } from './client';
import { finishUpload, type QueuedDocument } from './flows/uploads';
import { createKeyring, type Kept } from './keyring';

const STATE = 'vault/state';
export const DOCUMENTS = 'vault/documents';

export interface UserVault extends VaultClient {
  uploads: UploadKind<QueuedDocument>;
  refresh(): Promise<unknown>;
}

function createUserVault(client: VaultClient, mutate: ScopedMutator): UserVault {
  let newest: Promise<unknown>;
  // SWR drops the answer to a fetch once a later one has begun, as one does on the hint that follows every write.
  function refresh(): Promise<unknown> {
    const fetching: Promise<unknown> = Promise.all([mutate(STATE), mutate(DOCUMENTS)]).then(
      () => newest === fetching || newest,
    );
    return (newest = fetching);
  }
  return {
    ...client,
    uploads: {
      name: 'vault',
      finish: (_api, queued) => finishUpload(client, queued),
      refreshes: () => DOCUMENTS,
    },
    refresh,
  };
}

/** Lasts as long as the user's sign-in and its SWR cache, whichever screens come and go. */
const vaults = new WeakMap<UserData, UserVault>();

export function useVault(): UserVault {
  const data = useUserData();
  const { keyStore, tabs } = useDevice();
  const { api, fetch } = useSession();
  const { mutate } = useSWRConfig();
  const userId = useProfile().id;
  const vault =
    vaults.get(data) ??
    createUserVault({ userId, api, fetch, keyring: createKeyring(keyStore, tabs, userId) }, mutate);
  vaults.set(data, vault);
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
  work: (vault: VaultClient, ...args: Args) => Promise<Result>,
  onDone?: (result: Result) => unknown,
): Attempt<Args> {
  const vault = useVault();
  return useAction(async (...args: Args) => {
    const result = await work(vault, ...args).finally(vault.refresh);
    await onDone?.(result);
  });
}
