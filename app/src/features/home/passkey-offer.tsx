import type { ReactNode } from 'react';
import { usePreference } from '../../data/app-services';
import { usePasskeys } from '../../data/passkeys';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

function Offer({ onDecline }: { onDecline: () => void }): ReactNode {
  const { noun } = useDevice();
  const { list, add } = usePasskeys();
  if (!add || list.data?.length !== 0) return null;
  return (
    <Card>
      <Text variant="name" level={2}>
        Use your face or fingerprint next time
      </Text>
      <Text color="textSoft">
        A passkey signs you in the way you unlock this {noun}, with no code to wait for.
      </Text>
      <Notice tone="danger" text={add.error} />
      <Inline gap={20} style={{ rowGap: 4 }}>
        <Button label="Set it up" busy={add.busy} onPress={add.run} />
        <Button kind="quiet" label="No, thank you" onPress={onDecline} />
      </Inline>
    </Card>
  );
}

/** Shown until it is answered. After that, passkeys are in Settings. */
export function PasskeyOffer(): ReactNode {
  const { passkeys } = useDevice();
  const [declined, setDeclined] = usePreference(`passkeyDeclined:${useProfile().id}`, false);
  return passkeys && !declined && <Offer onDecline={() => setDeclined(true)} />;
}
