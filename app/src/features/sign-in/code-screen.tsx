import { Code, CODE_MINUTES } from '@grief/shared/contract/auth';
import { useState, type ReactNode } from 'react';
import { checked } from '../../data/api';
import { useSession } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useChallenge } from './challenge';
import { patiently, useStep } from './use-step';

export function CodeScreen({ navigation }: ScreenProps<'SignInCode'>): ReactNode {
  const session = useSession();
  const { challenge, sendCode, forget } = useChallenge();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);

  const verify = useStep(async (challengeId: string) => {
    await session.begin(
      await session.api.auth.verifyEmail({ challengeId, code: checked(Code, code) }, patiently()),
    );
    forget();
  });
  const resend = useAction(async (email: string) => {
    await sendCode(email);
    setCode('');
    setResent(true);
  });

  if (!challenge) {
    return (
      <Screen title="You need a new code" intro="It only takes a moment.">
        <Button kind="main" label="Email me a code" onPress={() => navigation.popTo('SignIn')} />
      </Screen>
    );
  }
  const submit = (): Promise<void> => verify.run(challenge.challengeId);
  return (
    <Screen
      title="Check your email"
      intro={`We sent an 8-digit code to ${challenge.email}. It works for ${CODE_MINUTES} minutes.`}
    >
      <Field
        label="Code"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={verify.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={{ letterSpacing: 4 }}
      />
      <Button
        kind="main"
        label={verify.unreachable ? 'Try again' : 'Sign in'}
        busy={verify.busy}
        onPress={submit}
      />
      <Stack gap={4}>
        <Text color="textSoft">Nothing there? It may be in your junk folder.</Text>
        <Button
          kind="quiet"
          label="Send a new code"
          busy={resend.busy}
          onPress={() => resend.run(challenge.email)}
        />
        {resend.error ? (
          <Notice tone="danger" text={resend.error} />
        ) : (
          <Notice text={resent && 'A new code is on its way. Please use the newest one.'} />
        )}
      </Stack>
    </Screen>
  );
}
