import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSessionState } from '../../data/app-services';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Frame, usePageMargins } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { useChallenge } from './challenge';
import { Lamp } from './lamp';

export function WelcomeScreen(): ReactNode {
  const { expired } = useSessionState();
  const { challenge } = useChallenge();
  const wide = useIsWide();
  return (
    <Frame wide>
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
            <Notice
              text={
                expired &&
                'You were signed out. Sign in with the same email, and everything you wrote will be there.'
              }
            />
            <Stack>
              <Button kind="main" icon={Mail} label="Email me a code" to={{ screen: 'SignIn' }} />
              {challenge && <Button label="I have my code" to={{ screen: 'SignInCode' }} />}
              <Text variant="small" color="textSoft">
                New or returning, it is the same step. There is no password to remember.
              </Text>
            </Stack>
          </Stack>
        </Stack>
      </ScrollView>
    </Frame>
  );
}
