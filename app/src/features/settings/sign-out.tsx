import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import type { Upload } from '../../data/uploads/queue';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { useVault, useVaultState } from '../../data/vault/hooks';
import { canRecover } from '../../data/vault/standing';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Dialog, useConfirm } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const OR_STAY = { cancel: 'Stay signed in', danger: true };

export function SignOut(): ReactNode {
  const { noun } = useDevice();
  const session = useSession();
  const { database, records, syncer } = useUserData();
  const { keyring } = useVault();
  const vaultState = useVaultState().data;
  const confirm = useConfirm();
  const [askingWhose, setAskingWhose] = useState(false);

  async function mayEraseUnsent(): Promise<boolean> {
    if (!(await database.read((reader) => reader.all('forms'))).some(Boolean)) return true;
    return confirm({
      title: 'Something you began is not finished',
      text: `It may be a message, a memory, a note or a form that you have not sent or saved yet. It is only on this ${noun}.`,
      action: 'Discard it and sign out',
      ...OR_STAY,
    });
  }

  async function mayErase(): Promise<boolean> {
    await syncer.syncNow();
    // The first round may only have finished what was already under way.
    if (await records.countUnsynced()) await syncer.syncNow();
    const writing = await records.countUnsynced();
    const uploads = await database.read((reader) => reader.all<Upload<unknown>>('uploads'));
    // A held photo is part of an unfinished form, and staying signed in would not back it up.
    if (writing === 0 && uploads.every(({ held }) => held)) return mayEraseUnsent();
    return confirm({
      title: writing
        ? 'Some of your writing is not backed up yet'
        : 'Something you added is not backed up yet',
      text: `It is only on this ${noun}. If you stay signed in, it will be backed up as soon as it can be.`,
      action: 'Discard it and sign out',
      ...OR_STAY,
    });
  }

  async function mayWipeKeys(): Promise<boolean> {
    if (vaultState && canRecover(vaultState, (await keyring.read()).keys)) return true;
    return confirm({
      title: 'You could be locked out of your vault',
      text: `This ${noun} may be the only way in to your documents. To be safe, stay signed in and make a recovery sheet in the Document vault first.`,
      action: 'Sign out anyway',
      ...OR_STAY,
    });
  }

  async function leave(): Promise<void> {
    await database.destroy();
    session.end();
  }

  const begin = useAction(async () => {
    if (!(await mayErase())) return;
    if ((await keyring.read()).keys.length > 0) return setAskingWhose(true);
    await leave();
  });

  const finish = useAction(async (ownDevice: boolean) => {
    setAskingWhose(false);
    if (!ownDevice && !(await mayWipeKeys())) return;
    if (!ownDevice) await keyring.wipe();
    await leave();
  });

  return (
    <>
      <Notice tone="danger" text={begin.error ?? finish.error} />
      <Button icon={LogOut} label="Sign out" busy={begin.busy || finish.busy} onPress={begin.run} />
      {askingWhose && (
        <Dialog title={`Is this your own ${noun}?`} onClose={() => setAskingWhose(false)}>
          <Text>
            If it is, your document vault will open as usual when you sign in here again. If not, this {noun}{' '}
            will forget how to open it.
          </Text>
          <Stack>
            <Button kind="main" label="Yes, it is mine" onPress={() => finish.run(true)} />
            <Button label="No, it is shared or borrowed" onPress={() => finish.run(false)} />
            <Button kind="quiet" label={OR_STAY.cancel} onPress={() => setAskingWhose(false)} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
