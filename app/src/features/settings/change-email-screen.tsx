import { Code } from '@grief/shared/contract/auth';
import { Email } from '@grief/shared/text';
import { useState, type ReactNode } from 'react';
import { checked } from '../../data/api';
import { useSession } from '../../data/app-services';
import { useKept } from '../../data/use-kept';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { useGuardedAction } from './use-guarded-action';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { toast } = useDevice();
  const { api, setProfile } = useSession();
  // Kept, because people leave the app to read their email.
  const [sent, setSent, loaded] = useKept<{ challengeId: string; email: string }>('new-email');
  const [typed, setTyped] = useState('');

  const next = useGuardedAction(async () => {
    if (!sent) {
      const email = checked(Email, typed);
      setSent({ ...(await api.auth.startEmailChange({ email })), email });
      return setTyped('');
    }
    setProfile(await api.auth.changeEmail({ challengeId: sent.challengeId, code: checked(Code, typed) }));
    setSent(undefined);
    toast('Your email address is changed.');
    navigation.goBack();
  });

  if (!loaded) return <LoadingScreen />;
  const field = {
    value: typed,
    onChangeText: setTyped,
    onSubmitEditing: () => next.run(),
    error: next.error,
  };
  if (!sent) {
    return (
      <Screen title="Your new email address" intro="We will send a code there, to check that it reaches you.">
        <Field
          {...field}
          label="New email address"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button kind="main" label="Send the code" busy={next.busy} onPress={next.run} />
        {next.dialog}
      </Screen>
    );
  }

  function startAgain(): void {
    setTyped(sent?.email ?? '');
    setSent(undefined);
  }
  return (
    <Screen title="Check your email" intro={`We sent an 8-digit code to ${sent.email}.`}>
      <Field key="code" {...field} label="Code" inputMode="numeric" autoComplete="one-time-code" autoFocus />
      <Button kind="main" label="Change my address" busy={next.busy} onPress={next.run} />
      <Button kind="quiet" label="Ask for another code" onPress={startAgain} />
      {next.dialog}
    </Screen>
  );
}
