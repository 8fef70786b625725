import { formatDayOf } from '@grief/shared/dates';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { usePasskeys } from '../../data/passkeys';
import { useAction } from '../../data/use-action';
import { useServerData } from '../../data/use-server-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Point } from '../../ui/point';

export function PasskeyList(): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const { list, add } = usePasskeys();

  const remove = useAction(async (id: string) => {
    const text = 'It will no longer sign you in, on any device.';
    if (!(await confirm({ title: 'Remove this passkey?', text, action: 'Remove it', danger: true }))) return;
    await api.passkeys.remove({ id });
    await list.mutate();
  });

  return (
    <Section title="Passkeys" hint="Sign in with your face, fingerprint or screen lock, in place of a code.">
      <Loaded from={list}>
        {(passkeys) =>
          passkeys.map(({ id, name, createdAt, usedAt }) => (
            <Card key={id} style={{ padding: 16 }}>
              <Point
                icon={KeyRound}
                title={name}
                text={usedAt ? `Last used ${formatDayOf(usedAt)}` : `Added ${formatDayOf(createdAt)}`}
              />
              <Button
                kind="quietDanger"
                label="Remove"
                spokenLabel={`Remove the passkey from ${name}`}
                onPress={() => remove.run(id)}
              />
            </Card>
          ))
        }
      </Loaded>
      <Notice tone="danger" text={remove.error ?? add?.error} />
      {add ? (
        <Button kind="main" icon={Plus} label="Add a passkey" busy={add.busy} onPress={add.run} />
      ) : (
        <Notice text="This device cannot make passkeys." />
      )}
    </Section>
  );
}

export function DeviceList(): ReactNode {
  const api = useApi();
  const confirm = useConfirm();
  const list = useServerData('devices', () => api.auth.devices());

  const signOut = useAction(async (id: string) => {
    const text =
      'It will need to sign in again as soon as it is next online. If it is lost, remove its passkey too.';
    if (!(await confirm({ title: 'Sign that device out?', text, action: 'Sign it out', danger: true })))
      return;
    await api.auth.signOutDevice({ id });
    await list.mutate();
  });

  return (
    <Section title="Signed-in devices" hint="If one is lost, or is not yours, sign it out.">
      <Notice tone="danger" text={signOut.error} />
      <Loaded from={list}>
        {(devices) =>
          devices.map(({ id, name, current, seenAt }) => (
            <Card key={id} style={{ padding: 16 }}>
              <Point
                icon={MonitorSmartphone}
                title={name}
                text={current ? 'The one you are using now' : `Last used ${formatDayOf(seenAt)}`}
              />
              {!current && (
                <Button label="Sign out" spokenLabel={`Sign out ${name}`} onPress={() => signOut.run(id)} />
              )}
            </Card>
          ))
        }
      </Loaded>
    </Section>
  );
}
