import { Email } from '@grief/shared/text';
import { useState, type ReactNode } from 'react';
import { checked } from '../../data/api';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { useChallenge } from './challenge';
import { useStep } from './use-step';

export function EmailScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { challenge, sendCode } = useChallenge();
  const [email, setEmail] = useState(challenge?.email ?? '');
  const send = useStep(async () => {
    await sendCode(checked(Email, email));
    navigation.navigate('SignInCode');
  });

  return (
    <Screen title="What is your email address?" intro="We will send you a code to sign in with.">
      <Field
        label="Email address"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => send.run()}
        error={send.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Button
        kind="main"
        label={send.unreachable ? 'Try again' : 'Send the code'}
        busy={send.busy}
        onPress={send.run}
      />
    </Screen>
  );
}
