import type { MemberKey } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import { confirmMember } from '../../data/vault/flows/sharing';
import { useVaultAction } from '../../data/vault/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

function wordsFor({ name, joinedWith }: MemberKey): Record<'question' | 'why' | 'yes' | 'otherwise', string> {
  return joinedWith
    ? {
        question: `Did your family invite ${name}?`,
        why: `Someone has joined your family space as ${name}. Please check that it was really them, by phone or in person, not by email. Once you say yes, they can read the family's documents.`,
        yes: 'Yes, let them in',
        otherwise:
          "If it was not, leave this unanswered. The space's owner should remove them, change their own email password, and sign out of their other devices in Settings.",
      }
    : {
        question: `Does ${name} have a new phone or computer?`,
        why: `Someone has set up ${name}'s vault on a new device. Please ask ${name} by phone or in person, not by email. Once you say yes, that device can read the family's documents.`,
        yes: 'Yes, it was them',
        otherwise:
          'If it was not, leave this unanswered. They should change their email password, then sign out of their other devices in Settings.',
      };
}

/** A relative's key has changed, or nobody vouched for a newcomer. Both are also what a stolen mailbox looks like. */
export function ConfirmCard({ spaceId, member }: { spaceId: string; member: MemberKey }): ReactNode {
  const confirm = useVaultAction((vault) => confirmMember(vault, spaceId, member.keyId));
  const { question, why, yes, otherwise } = wordsFor(member);
  return (
    <Card tone="primary">
      <Text variant="heading" level={2}>
        {question}
      </Text>
      <Text>{why}</Text>
      <Notice tone="danger" text={confirm.error} />
      <Button label={yes} spokenLabel={`${yes}: ${member.name}`} busy={confirm.busy} onPress={confirm.run} />
      <Text variant="small" color="textSoft">
        {otherwise}
      </Text>
    </Card>
  );
}
