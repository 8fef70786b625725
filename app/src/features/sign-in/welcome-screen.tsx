import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSessionState } from '../../data/app-services';
import { InvitedNotice } from '../../data/invited-notice';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Frame, usePageMargins } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { useChallenge } from './challenge';
import { Lamp } from './lamp';
import { WithApple } from './with-apple';
import { WithPasskey } from './with-passkey';

export function WelcomeScreen(): ReactNode {
  const { passkeys, appleSignIn } = useDevice();
  const { expired } = useSessionState();
  const { challenge } = useChallenge();
  const wide = useIsWide();
  return (
    <Frame>
      <ScrollView
        contentContainerStyle={[
          usePageMargins(true),
          { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
        ]}
      >
        <Stack
          gap={wide ? 48 : 24}
          style={{
            flexDirection: wide ? 'row-reverse' : 'column',
            alignItems: 'center',
            justifyContent: 'space-between',
          }}
        >
          <Lamp size={wide ? 400 : 200} />
          <Stack gap={24} style={{ width: '100%', maxWidth: 480, flexShrink: 1 }}>
            <Stack>
              <Text variant="label" color="primary">
                Grief Support Companion
              </Text>
              <Text variant="display" level={1}>
                A quiet place, after someone has died
              </Text>
              <Text color="textSoft">
                Write, talk and remember at any hour. Sort out the practical things with your family, one at a
                time.
              </Text>
            </Stack>
            <InvitedNotice />
            <Notice
              text={
                expired &&
                'You were signed out. Sign in with the same email, and everything you wrote will be there.'
              }
            />
            <Stack>
              <Button kind="main" icon={Mail} label="Email me a code" to={{ screen: 'SignIn' }} />
              {challenge && <Button label="I have my code" to={{ screen: 'SignInCode' }} />}
              {appleSignIn && <WithApple apple={appleSignIn} />}
              {passkeys && <WithPasskey passkeys={passkeys} />}
              <Text variant="small" color="textSoft">
                New here? Start with a code. There is no password to remember.
              </Text>
              <Button kind="quiet" label="Your privacy" to={{ screen: 'Privacy' }} />
            </Stack>
          </Stack>
        </Stack>
      </ScrollView>
    </Frame>
  );
}
