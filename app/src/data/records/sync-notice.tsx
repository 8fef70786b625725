import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { useOnline } from '../app-services';
import { useSignal } from '../signal';
import { useUserData } from '../user-data';

/** Says so when the device is offline, or is still fetching the user's writing. Otherwise shows nothing. */
export function SyncNotice(): ReactNode {
  const { noun } = useDevice();
  const online = useOnline();
  const { progress } = useSignal(useUserData().syncer.status);
  if (!online)
    return <Notice icon={CloudOff} text={`You're offline. What you write is saved on your ${noun}.`} />;
  return (
    progress !== undefined && <ProgressBar label={`Bringing your writing to this ${noun}`} done={progress} />
  );
}
