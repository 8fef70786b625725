import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { useOnline } from '../app-services';
import type { Upload, UploadQueue } from './queue';

interface Props extends Pick<UploadQueue<unknown>, 'retry'> {
  upload: Upload<unknown>;
  /** Left out where the screen has its own way to remove it. */
  discard?: UploadQueue<unknown>['discard'];
}

/** How far an upload has got, or why it is waiting and what can be done about that. */
export function UploadStatus({ upload: { id, progress, error }, retry, discard }: Props): ReactNode {
  const { noun } = useDevice();
  const online = useOnline();
  const confirm = useConfirm();

  async function askToDiscard(): Promise<void> {
    const text = `It has not been sent, and it will be removed from the app on this ${noun}.`;
    if (
      await confirm({ title: 'Discard this?', text, action: 'Discard it', cancel: 'Keep it', danger: true })
    )
      await discard?.(id);
  }

  if (online && !error)
    return (
      <ProgressBar label={progress === undefined ? 'Waiting to send' : 'Sending'} done={progress ?? 0} />
    );
  return (
    <Notice
      {...(online
        ? { tone: 'danger', text: `${error} It is still saved on your ${noun}.` }
        : {
            icon: CloudOff,
            text: `You're offline. This is saved on your ${noun}, and will be sent when you have a connection.`,
          })}
    >
      <Inline gap={16}>
        <Button label="Try again" onPress={retry} />
        {discard && <Button kind="quietDanger" label="Discard" onPress={askToDiscard} />}
      </Inline>
    </Notice>
  );
}
