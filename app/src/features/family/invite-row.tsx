import type { Invite } from '@grief/shared/contract/spaces';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { Text } from '../../ui/text';
import { expiryDay, spacedCode } from './invite-words';
import { ROLE_WORDS } from './role-words';

interface Props {
  invite: Invite;
  onShow(): void;
  onRevoke(): void;
}

export function InviteRow({ invite, onShow, onRevoke }: Props): ReactNode {
  const name = invite.forName || spacedCode(invite);
  const open = invite.status === 'open';
  const status = {
    open: 'Waiting',
    used: invite.usedByName ? `Used by ${invite.usedByName}` : 'Used',
    revoked: 'Revoked',
    expired: 'Expired',
  };
  return (
    <Card style={{ paddingVertical: 16, gap: 4 }}>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Stack gap={0} style={{ flexShrink: 1 }}>
          <Text variant="name">{name}</Text>
          <Text variant="small" color="textSoft">
            {ROLE_WORDS[invite.role].label}
            {open && `, until ${expiryDay(invite)}`}
          </Text>
        </Stack>
        <Tag text={status[invite.status]} tone={open ? 'primary' : undefined} />
      </Inline>
      {open && (
        <Inline gap={24}>
          <Button kind="quiet" label="Show again" spokenLabel={`Show again: ${name}`} onPress={onShow} />
          <Button kind="quietDanger" label="Revoke" spokenLabel={`Revoke: ${name}`} onPress={onRevoke} />
        </Inline>
      )}
    </Card>
  );
}
