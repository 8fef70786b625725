import { currentKeyOf, isPrivate, type StoredDocument } from '@grief/shared/vault/stored';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { bringBack } from '../../data/vault/flows/rewrap';
import { useVaultAction } from '../../data/vault/hooks';
import { isLocked } from '../../data/vault/standing';
import { countOf, type VaultView } from '../../data/vault/view';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Notice } from '../../ui/notice';

function DeleteAll({ documents }: { documents: StoredDocument[] }): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const remove = useVaultAction(async () => {
    const title = `Delete ${countOf(documents)}?`;
    if (!(await confirm({ title, text: 'This cannot be undone.', action: 'Delete for good', danger: true })))
      return;
    for (const { id } of documents) await api.vault.documents.remove({ id });
  });
  if (documents.length === 0) return null;
  return (
    <>
      <Button
        kind="quietDanger"
        label={`Delete ${countOf(documents)}`}
        busy={remove.busy}
        onPress={remove.run}
      />
      <Notice tone="danger" text={remove.error} />
    </>
  );
}

/** The user's documents from before they started again: those that this device can bring back, and the rest. */
export function OlderDocuments({ view: { state, kept, documents, locked } }: { view: VaultView }): ReactNode {
  const { noun } = useDevice();
  const recover = useVaultAction(bringBack);
  const retired = kept.keys.filter(({ id }) => id !== currentKeyOf(state)?.id);
  const found = documents.filter(({ own }) => retired.some(({ id }) => id === own?.keyId));
  const lost = locked.filter(isPrivate);
  const onlyHere =
    found.length > 0 &&
    `Your vault was started again, so ${countOf(found)} from before can be opened only on this ${noun}.`;

  if (isLocked(state, kept.keys)) {
    const next =
      'Unlock your vault to put that right. If it was not you who started again, sign out of your other devices in Settings.';
    return <Notice text={onlyHere && `${onlyHere} ${next}`} />;
  }
  return (
    <>
      <Notice tone="primary" text={onlyHere}>
        <Button label="Bring back my older documents" busy={recover.busy} onPress={recover.run} />
      </Notice>
      <Notice tone="danger" text={recover.error} />
      <Notice
        icon={LockKeyhole}
        text={
          lost.length > 0 &&
          `We are keeping ${countOf(lost)} from before you started again, in case your old phone, computer or recovery sheet turns up.`
        }
      >
        <Button label="I have found my old sheet" to={{ screen: 'VaultSheet' }} />
        <DeleteAll documents={lost} />
      </Notice>
    </>
  );
}

export function DamagedDocuments({ view: { damaged } }: { view: VaultView }): ReactNode {
  const owners = [...new Set(damaged.map(({ own, ownerName }) => (own ? 'you' : ownerName)))].join(' and ');
  return (
    <Notice
      text={
        damaged.length > 0 &&
        `Cannot open ${countOf(damaged)} added by ${owners}. What is stored has been damaged, and will need to be added again.`
      }
    >
      <DeleteAll documents={damaged.filter(({ own }) => own)} />
    </Notice>
  );
}
