import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { PlainError } from '../../data/api';
import { useSession } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import type { Passkeys } from '../../device/abilities/accounts';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { patiently } from './use-step';

export function WithPasskey({ passkeys }: { passkeys: Passkeys }): ReactNode {
  const { api, begin } = useSession();
  const signIn = useAction(async () => {
    const assertion = await passkeys.get(await api.passkeys.startSignIn(undefined, patiently()));
    if (assertion === 'declined')
      throw new PlainError('No passkey was used. If you have not set one up, choose "Email me a code".');
    await begin(await api.passkeys.signIn(assertion, patiently()));
  });
  return (
    <>
      <Button icon={KeyRound} label="Use my passkey" busy={signIn.busy} onPress={signIn.run} />
      <Notice tone="danger" text={signIn.error}>
        <Button label="Try again" onPress={signIn.run} />
      </Notice>
    </>
  );
}
