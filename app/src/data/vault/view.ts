import type { StoredDocument, VaultState } from '@grief/shared/vault/stored';
import { useEffect, useState } from 'react';
import { messageOf } from '../api';
import { useOnline } from '../app-services';
import { counted } from '../counted';
import { useServerData, type ServerData } from '../use-server-data';
import { openShelf, type Shelf } from './flows/documents';
import { DOCUMENTS, useKeyring, useVault, useVaultState, type UserVault } from './hooks';
import type { Kept } from './keyring';

/** The vault as this device can see it. */
export interface VaultView extends Shelf {
  state: VaultState;
  stored: StoredDocument[];
  kept: Kept;
}

/** Only in memory. What the device stores for offline use is the server's ciphertext. */
const lastViews = new WeakMap<UserVault, VaultView>();

async function openView(
  vault: UserVault,
  state: VaultState,
  stored: StoredDocument[],
  kept: Kept,
): Promise<VaultView> {
  const last = lastViews.get(vault);
  if (last?.state === state && last.stored === stored && last.kept === kept) return last;
  return { state, stored, kept, ...(await openShelf(state, stored, kept.keys, last?.documents)) };
}

export function useVaultView(): Omit<ServerData<VaultView>, 'mutate'> & { mutate(): void } {
  const vault = useVault();
  const online = useOnline();
  const { data: state, error: stateError } = useVaultState();
  const { data: stored, error: listError } = useServerData(DOCUMENTS, (api) => api.vault.documents.list());
  const { data: kept, error: keyringFailure, mutate: rereadKeyring } = useKeyring();
  const [view, setView] = useState(lastViews.get(vault));
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    if (!state || !stored || !kept || failure) return;
    let wanted = true;
    openView(vault, state, stored, kept).then((opened) => {
      if (!wanted) return;
      lastViews.set(vault, opened);
      setView(opened);
    }, setFailure);
    return () => void (wanted = false);
  }, [vault, state, stored, kept, failure]);

  const ownFailure = failure ?? keyringFailure;
  return {
    data: view,
    error: ownFailure ? messageOf(ownFailure, online) : (stateError ?? listError),
    gone: false,
    mutate() {
      setFailure(undefined);
      void Promise.all([rereadKeyring(), vault.refresh()]);
    },
  };
}

export function countOf({ length }: unknown[]): string {
  return counted(length, 'document');
}
