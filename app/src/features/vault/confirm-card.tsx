import type { MemberKey } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import { confirmMember } from '../../data/vault/flows/sharing';
import { useVaultAction } from '../../data/vault/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

/** A relative's key has changed, which is also what a stolen mailbox looks like. */
export function ConfirmCard({
  spaceId,
  member: { name, keyId },
}: {
  spaceId: string;
  member: MemberKey;
}): ReactNode {
  const confirm = useVaultAction((vault) => confirmMember(vault, spaceId, keyId));
  return (
    <Card tone="primary">
      <Text variant="heading" level={2}>
        Does {name} have a new phone or computer?
      </Text>
      <Text>
        Someone has set up {name}'s vault on a new device. Please ask {name} by phone or in person, not by
        email. Once you say yes, that device can read the family's documents.
      </Text>
      <Notice tone="danger" text={confirm.error} />
      <Button
        label="Yes, it was them"
        spokenLabel={`Yes, it was them: ${name}`}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Text variant="small" color="textSoft">
        If it was not, leave this unanswered. They should change their email password, then sign out of their
        other devices in Settings.
      </Text>
    </Card>
  );
}
