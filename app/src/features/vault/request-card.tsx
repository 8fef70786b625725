import type { KeyRequest } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import { messageOf } from '../../data/api';
import { useApi, useOnline } from '../../data/app-services';
import { useProfile } from '../../data/user-data';
import { reviewRequest } from '../../data/vault/flows/requests';
import { useVault, useVaultAction } from '../../data/vault/hooks';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { Fingerprint } from './fingerprint';

/** A new device, the user's own or a relative's, is asking this one to unlock it. */
export function RequestCard({ request: { id, userId, name } }: { request: KeyRequest }): ReactNode {
  const api = useApi();
  const online = useOnline();
  const vault = useVault();
  const { toast } = useDevice();
  const own = useProfile().id === userId;
  const { data: review, error } = useSWRImmutable(`vault/requests/${id}`, () => reviewRequest(vault, id));
  const approve = useVaultAction(
    async () => review?.approve(),
    () => toast(own ? 'Your vault will now open on the other device.' : `${name} can now open their vault.`),
  );
  const refuse = useVaultAction(() => api.vault.requests.close({ id }));

  return (
    <Card tone="primary">
      <Text variant="heading" level={2}>
        {own ? 'Unlock your vault on another device?' : `Help ${name} unlock their vault?`}
      </Text>
      <Text>
        {own
          ? 'Say yes only if the other phone or computer is in front of you, and shows this same number.'
          : `Speak to ${name} by phone or in person. Say yes only if they read you this same number.`}
      </Text>
      <Fingerprint digits={review?.fingerprint} />
      <Notice tone="danger" text={approve.error ?? refuse.error ?? (error && messageOf(error, online))} />
      <Button
        kind="main"
        label="Yes, the numbers match"
        disabled={!review}
        busy={approve.busy}
        onPress={approve.run}
      />
      <Button label="No, keep it locked" busy={refuse.busy} onPress={refuse.run} />
    </Card>
  );
}
