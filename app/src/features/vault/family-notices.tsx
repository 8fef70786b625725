import { can } from '@grief/shared/roles';
import type { MemberKey, VaultSpace } from '@grief/shared/vault/stored';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useProfile } from '../../data/user-data';
import { restartSharing } from '../../data/vault/flows/sharing';
import { useVaultAction } from '../../data/vault/hooks';
import type { HeldKey } from '../../data/vault/keyring';
import { unconfirmed, waitingFor } from '../../data/vault/standing';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import { ConfirmCard } from './confirm-card';

/** Who the user is waiting for in a space, or who is waiting for them. */
export function FamilyNotices({ space, held }: { space: VaultSpace; held: HeldKey[] }): ReactNode {
  const { id } = useProfile();
  const self = space.members.find(({ userId }) => userId === id);
  if (!space.hasShares || !self) return null;
  if (!self.granted) return <Waiting space={space} self={self} />;
  return unconfirmed(space, held)
    .filter(({ granted }) => !granted)
    .map((member) => <ConfirmCard key={member.keyId} spaceId={space.id} member={member} />);
}

function explain({ title }: VaultSpace, who: string, trusted: boolean): string {
  if (!who)
    return `Nobody in ${title} can open its documents at the moment. An old phone or recovery sheet would bring them back, or the owner can start sharing afresh.`;
  return trusted
    ? `Waiting for ${who}. The documents in ${title} will appear here once they next open the app. We have emailed them.`
    : `Waiting for ${who} to confirm that this is really you. Then the documents in ${title} will appear here. We have emailed them, and a phone call would help.`;
}

function Waiting({ space, self: { userId, trusted } }: { space: VaultSpace; self: MemberKey }): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const restart = useVaultAction((vault) => restartSharing(vault, space.id));

  // The server sends at most one a day, and refuses the rest.
  useEffect(
    () => void api.vault.spaces.remind({ spaceId: space.id }).catch(() => undefined),
    [api, space.id, trusted],
  );

  async function askToRestart(): Promise<void> {
    const text = `Do this only if nobody can let you in. No document is deleted, but everyone in ${space.title} will need to share theirs again.`;
    if (
      await confirm({
        title: 'Start sharing afresh?',
        text,
        action: 'Start afresh',
        cancel: 'Keep waiting',
        danger: true,
      })
    )
      await restart.run();
  }

  return (
    <>
      <Notice icon={Hourglass} text={explain(space, waitingFor(space, userId), trusted)}>
        {can(space.role, 'manageMembers') && (
          <Button kind="quiet" label="Nobody can let me in" busy={restart.busy} onPress={askToRestart} />
        )}
      </Notice>
      <Notice tone="danger" text={restart.error} />
    </>
  );
}
