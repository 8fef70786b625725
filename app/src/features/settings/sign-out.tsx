import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Notice } from '../../ui/notice';

export function SignOut(): ReactNode {
  const { noun } = useDevice();
  const session = useSession();
  const { database, records, syncer } = useUserData();
  const confirm = useConfirm();

  const signOut = useAction(async () => {
    await syncer.syncNow();
    // The first round may only have finished what was already under way.
    if (await records.countUnsynced()) await syncer.syncNow();
    const question = {
      title: 'Some of your writing is not backed up yet',
      text: `It is only on this ${noun}. If you stay signed in, it will be backed up as soon as it can be.`,
      action: 'Discard it and sign out',
      cancel: 'Stay signed in',
      danger: true,
    };
    if ((await records.countUnsynced()) && !(await confirm(question))) return;
    await database.destroy();
    session.end();
  });

  return (
    <>
      <Notice tone="danger" text={signOut.error} />
      <Button icon={LogOut} label="Sign out" busy={signOut.busy} onPress={signOut.run} />
    </>
  );
}
