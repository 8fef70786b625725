import type { AppleProof } from '@grief/shared/contract/apple';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { refusalOf } from '../../data/api';
import { useSession } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import type { AppleSignIn } from '../../device/abilities/accounts';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { patiently } from './use-step';

export function WithApple({ apple }: { apple: AppleSignIn }): ReactNode {
  const { api, begin } = useSession();
  const navigation = useNavigation();
  const [unmatched, setUnmatched] = useState<AppleProof>();

  const signIn = useAction(async (ofNewUser?: AppleProof) => {
    setUnmatched(undefined);
    const proof = ofNewUser ?? (await apple.prove((await api.apple.nonce(undefined, patiently())).nonce));
    if (!proof) return;
    try {
      await begin(await api.apple.exchange({ ...proof, isNew: Boolean(ofNewUser) }, patiently()));
    } catch (error) {
      if (refusalOf(error) !== 'CONFLICT' || ofNewUser) throw error;
      setUnmatched(proof);
    }
  });

  function goToEmail(): void {
    setUnmatched(undefined);
    navigation.navigate('SignIn');
  }

  return (
    <>
      <apple.Button onPress={() => signIn.run()} />
      <Notice tone="danger" text={signIn.error}>
        <Button label="Try again" onPress={signIn.run} />
      </Notice>
      {unmatched && (
        <Dialog title="Have you used this app before?" onClose={() => setUnmatched(undefined)}>
          <Text>
            Apple is hiding your email address, so we cannot tell. If you have, sign in with a code this once,
            then connect Apple in Settings.
          </Text>
          <Button kind="main" label="No, I am new here" onPress={() => signIn.run(unmatched)} />
          <Button label="Yes, find my account" onPress={goToEmail} />
        </Dialog>
      )}
    </>
  );
}
