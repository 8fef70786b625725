import type { Invite } from '@grief/shared/contract/spaces';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { expiryDay, inviteMessage, spacedCode } from './invite-words';

interface Props {
  invite: Invite;
  spaceTitle: string;
  onClose(): void;
}

export function InviteDialog({ invite, spaceTitle, onClose }: Props): ReactNode {
  const { share, copy } = useDevice();
  const [copied, setCopied] = useState(false);
  const message = inviteMessage(invite, spaceTitle);
  const pass = useAction((way: () => Promise<void>) => way());
  const copyOf = (text: string) => () => pass.run(() => copy(text).then(() => setCopied(true)));

  return (
    <Dialog
      title={invite.forName ? `Invitation for ${invite.forName}` : 'Your invitation is ready'}
      onClose={onClose}
    >
      <Text color="textSoft">
        Send it, read out the code, or let them point their camera here. It expires on {expiryDay(invite)}.
      </Text>
      <Card tone="primary" style={{ alignItems: 'center', paddingHorizontal: 12 }}>
        <QrCode text={invite.link} label="QR code of the invitation link" />
        {/* The sans tells 0 from O and 1 from I at a glance. */}
        <Text selectable variant="label" style={{ fontSize: 32, lineHeight: 44, letterSpacing: 2 }}>
          {spacedCode(invite)}
        </Text>
        <Text selectable variant="small" color="textSoft" style={{ textAlign: 'center' }}>
          {invite.link}
        </Text>
      </Card>
      <Notice tone="danger" text={pass.error} />
      <Notice text={copied && 'Copied. You can paste it into a text or an email.'} />
      <Stack>
        {share ? (
          <Button
            kind="main"
            icon={Send}
            label="Send the invitation"
            onPress={() => pass.run(() => share(message))}
          />
        ) : (
          <Button kind="main" icon={Copy} label="Copy the invitation" onPress={copyOf(message)} />
        )}
        <Button label="Copy only the link" onPress={copyOf(invite.link)} />
        <Button label="Done" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
