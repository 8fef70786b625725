import { currentKeyOf, isPrivate } from '@grief/shared/vault/stored';
import { fingerprintOf } from '@grief/shared/vault/wraps';
import { useIsFocused } from '@react-navigation/native';
import FileKey from 'lucide-react-native/icons/file-key';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useEffect, type ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import { requestKey, withdrawRequest } from '../../data/vault/flows/requests';
import { startAgain } from '../../data/vault/flows/user-key';
import { useVaultAction, useVaultState } from '../../data/vault/hooks';
import { isLocked } from '../../data/vault/standing';
import { countOf, type VaultView } from '../../data/vault/view';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { IconBadge } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Fingerprint } from './fingerprint';
import { WithVault } from './with-vault';

const TITLE = 'Unlock your vault';

export function UnlockScreen({ navigation }: ScreenProps<'VaultUnlock'>): ReactNode {
  return <WithVault title={TITLE}>{(view) => <Steps view={view} navigation={navigation} />}</WithVault>;
}

function Steps({
  view,
  navigation,
}: { view: VaultView } & Pick<ScreenProps<'VaultUnlock'>, 'navigation'>): ReactNode {
  const { state, kept } = view;
  const finished = useIsFocused() && !isLocked(state, kept.keys);
  useEffect(() => {
    if (finished) navigation.popTo('Vault');
  }, [finished, navigation]);

  // The view follows the state a moment later, in which a new request would look like a refused one.
  const asked = useVaultState().data?.requests.find(({ id }) => id === kept.request?.id);
  if (!asked || !kept.request) return <Ways view={view} />;
  return (
    <Waiting publicKey={kept.request.publicKey} contact={asked.toContact ? state.contact?.name : undefined} />
  );
}

function Ways({ view: { state, kept, locked } }: { view: VaultView }): ReactNode {
  const confirm = useConfirm();
  const key = currentKeyOf(state);
  const ask = useVaultAction(
    async (vault, toContact: boolean) => key && requestKey(vault, key.id, toContact),
  );
  const restart = useVaultAction((vault) => startAgain(vault, state));

  async function askToStartAgain(): Promise<void> {
    const own = locked.filter(isPrivate);
    const text = [
      'Nothing is deleted.',
      own.length > 0 &&
        `${countOf(own)} of yours will stay locked, unless your old phone, computer or recovery sheet turns up.`,
      locked.length > own.length &&
        "Your family's documents will come back once a relative confirms that this is you.",
    ]
      .filter(Boolean)
      .join(' ');
    if (
      await confirm({
        title: 'Start your vault again?',
        text,
        action: 'Start again',
        cancel: 'Not yet',
        danger: true,
      })
    )
      await restart.run();
  }

  return (
    <Screen title={TITLE} intro="Choose whichever is easiest.">
      <Notice
        text={
          kept.request &&
          !ask.busy &&
          !ask.error &&
          'Your last request was turned down, or ran out of time. You can ask again.'
        }
      />
      <Stack>
        <Row
          title="Use my other phone or computer"
          hint="One where your vault already opens"
          leading={<IconBadge glyph={MonitorSmartphone} />}
          onPress={() => ask.run(false)}
        />
        {state.keys.some(({ sheet }) => sheet) && (
          <Row
            title="Use my recovery sheet"
            hint="The code that you printed or wrote down"
            leading={<IconBadge glyph={FileKey} />}
            to={{ screen: 'VaultSheet' }}
          />
        )}
        {state.contact && (
          <Row
            title={`Ask ${state.contact.name}`}
            hint="Your recovery contact"
            leading={<IconBadge glyph={HeartHandshake} />}
            onPress={() => ask.run(true)}
          />
        )}
      </Stack>
      <Notice tone="danger" text={ask.error ?? restart.error} />
      <Button kind="quiet" label="I have none of these" busy={restart.busy} onPress={askToStartAgain} />
    </Screen>
  );
}

function Waiting({ publicKey, contact }: { publicKey: string; contact: string | undefined }): ReactNode {
  const { data: digits } = useSWRImmutable(['vault/fingerprint', publicKey], () => fingerprintOf(publicKey));
  const withdraw = useVaultAction(withdrawRequest);
  return (
    <Screen
      title={contact ? `Now speak to ${contact}` : 'Now pick up your other device'}
      intro={
        contact
          ? `Ask ${contact} to open this app and choose Document vault. Then read them this number.`
          : 'Open this app there and choose Document vault. Check that it shows this number, and say yes.'
      }
    >
      <Card tone="primary">
        <Fingerprint digits={digits} />
        <Text>Your vault will then open here by itself. There is no hurry: the number lasts for a day.</Text>
      </Card>
      <Notice tone="danger" text={withdraw.error} />
      <Button label="Try another way" busy={withdraw.busy} onPress={withdraw.run} />
    </Screen>
  );
}
