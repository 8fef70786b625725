import { Code } from '@grief/shared/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { checked, PlainError } from '../../data/api';
import { useApi } from '../../data/app-services';
import { usePasskeys } from '../../data/passkeys';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import type { AppleSignIn, Passkeys } from '../../device/abilities/accounts';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAppleStatus } from './use-apple-status';

interface Way {
  onProved(): void;
}

function ByCode({ email, onProved }: Way & { email: string }): ReactNode {
  const api = useApi();
  const [sent, setSent] = useState<{ challengeId: string }>();
  const [code, setCode] = useState('');
  const send = useAction(async () => {
    setSent(await api.auth.startEmail({ email }));
    setCode('');
  });
  const prove = useAction(async (challengeId: string) => {
    await api.auth.prove({ challengeId, code: checked(Code, code) });
    onProved();
  });

  return (
    <>
      <Text>
        We {sent ? 'sent' : 'can send'} a code to your present address, {email}.
      </Text>
      {sent ? (
        <>
          <Field
            label="Code from that email"
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => prove.run(sent.challengeId)}
            error={prove.error}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <Button
            kind="main"
            label="Continue"
            busy={prove.busy}
            onPress={() => prove.run(sent.challengeId)}
          />
          <Button kind="quiet" label="Send a new code" busy={send.busy} onPress={send.run} />
        </>
      ) : (
        <Button kind="main" icon={Mail} label="Email me a code" busy={send.busy} onPress={send.run} />
      )}
      <Notice tone="danger" text={send.error} />
    </>
  );
}

function ByPasskey({ passkeys, onProved }: Way & { passkeys: Passkeys }): ReactNode {
  const api = useApi();
  const { list } = usePasskeys();
  const prove = useAction(async () => {
    const assertion = await passkeys.get(await api.passkeys.startSignIn());
    if (assertion === 'declined') throw new PlainError('No passkey was used.');
    await api.passkeys.prove(assertion);
    onProved();
  });
  if (list.data?.length === 0) return null;
  return (
    <>
      <Button icon={KeyRound} label="Use my passkey" busy={prove.busy} onPress={prove.run} />
      <Notice tone="danger" text={prove.error} />
    </>
  );
}

function ByApple({ apple, onProved }: Way & { apple: AppleSignIn }): ReactNode {
  const api = useApi();
  const prove = useAction(async () => {
    const proof = await apple.prove((await api.apple.nonce()).nonce);
    if (!proof) return;
    await api.apple.prove(proof);
    onProved();
  });
  if (useAppleStatus().data?.linked === false) return null;
  return (
    <>
      <apple.Button onPress={prove.run} />
      <Notice tone="danger" text={prove.error} />
    </>
  );
}

interface Props extends Way {
  warning?: string;
  onClose(): void;
}

export function ProofDialog({ warning, onProved, onClose }: Props): ReactNode {
  const { passkeys, appleSignIn, noun } = useDevice();
  const { email } = useProfile();
  return (
    <Dialog title="First, let us check that it is you" onClose={onClose}>
      <Text color="textSoft">This keeps your account safe if someone else picks up your {noun}.</Text>
      {warning && <Text variant="label">{warning}</Text>}
      <Stack>
        {email && <ByCode email={email} onProved={onProved} />}
        {passkeys && <ByPasskey passkeys={passkeys} onProved={onProved} />}
        {appleSignIn && <ByApple apple={appleSignIn} onProved={onProved} />}
        <Button label="Cancel" onPress={onClose} />
      </Stack>
      {passkeys && (
        <Text variant="small" color="textSoft">
          If none of these will work, add a passkey in Settings, under Signing in. You can use it here a week
          later.
        </Text>
      )}
    </Dialog>
  );
}
