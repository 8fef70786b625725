import type { Kind } from '@grief/shared/records/kinds';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Tag } from '../../ui/notice';
import type { Saved } from './shelf';

/** Tags that say where a record stands, if it is anything but safely backed up. */
export function RecordLabels({ record: { twin, unsynced, problem } }: { record: Saved<Kind> }): ReactNode {
  const { noun } = useDevice();
  return (
    <>
      <Tag icon={Copy} text={twin && 'Also written on another device'} />
      <Tag icon={CloudOff} text={unsynced && !problem && `Only on this ${noun} so far`} />
      <Tag tone="danger" text={problem && `Not backed up. ${problem}`} />
    </>
  );
}
