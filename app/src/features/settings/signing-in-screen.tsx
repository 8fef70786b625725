import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useProfile } from '../../data/user-data';
import type { AppleSignIn } from '../../device/abilities/accounts';
import { useDevice } from '../../device/context';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAppleStatus } from './use-apple-status';
import { useGuardedAction } from './use-guarded-action';
import { DeviceList, PasskeyList } from './ways-in';

function AppleLink({ apple }: { apple: AppleSignIn }): ReactNode {
  const api = useApi();
  const status = useAppleStatus();
  const connect = useGuardedAction(async () => {
    const proof = await apple.prove((await api.apple.nonce()).nonce);
    if (proof) await api.apple.link(proof);
    await status.mutate();
  });
  return (
    <Section title="Apple">
      <Loaded from={status}>
        {({ linked }) =>
          linked ? (
            <Notice tone="primary" text="Signing in with Apple opens this account." />
          ) : (
            <apple.Button onPress={connect.run} />
          )
        }
      </Loaded>
      <Notice tone="danger" text={connect.error} />
      {connect.dialog}
    </Section>
  );
}

export function SigningInScreen(): ReactNode {
  const { appleSignIn } = useDevice();
  const { email } = useProfile();
  return (
    <Screen title="Signing in" intro="Each of these opens the same account.">
      <Row
        title={email ? 'Change email address' : 'Add an email address'}
        hint={email ?? 'To sign in on a laptop, or without Apple'}
        leading={<IconBadge glyph={Mail} />}
        to={{ screen: 'ChangeEmail' }}
      />
      <PasskeyList />
      {appleSignIn && <AppleLink apple={appleSignIn} />}
      <DeviceList />
    </Screen>
  );
}
