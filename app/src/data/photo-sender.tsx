import { newId } from '@grief/shared/ids';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import type { Bytes } from '../device/abilities/photos';
import { useDevice } from '../device/context';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress';
import { useSession } from './app-services';
import { PhotoButtons } from './photo-buttons';
import { sendFile } from './uploads/send-file';
import { useAction } from './use-action';

interface Props extends Omit<ComponentProps<typeof PhotoButtons>, 'onPhotos'> {
  /** The space that the photos are for. Without one, they are the user's own portraits. */
  spaceId?: string;
  /** Called as each photo arrives. */
  onSent(id: string): void;
  /** Lets a form wait for its photos before it is saved. */
  onBusy?(busy: boolean): void;
}

/** Chooses photos and sends them at once, for a form that stores their ids. */
export function PhotoSender({ spaceId, onSent, onBusy, ...buttons }: Props): ReactNode {
  const device = useDevice();
  const session = useSession();
  const unsent = useRef<{ id: string; bytes: Bytes }[]>([]);
  const [done, setDone] = useState(0);
  // The user goes on typing meanwhile, so each photo must join the form as it is by then, if it is still open.
  const form = useRef<Props['onSent']>(null);
  useEffect(() => {
    form.current = onSent;
    return () => void (form.current = null);
  });

  const send = useAction(async () => {
    for (let sent = 0; unsent.current[0] && form.current; sent++) {
      const { id, bytes } = unsent.current[0];
      const file = {
        id,
        purpose: spaceId ? 'photo' : 'portrait',
        spaceId: spaceId ?? null,
        mime: 'image/jpeg',
      } as const;
      await sendFile(device, session, file, bytes, (part) =>
        setDone((sent + part) / (sent + unsent.current.length)),
      );
      unsent.current.shift();
      form.current?.(id);
    }
  });
  useEffect(() => {
    onBusy?.(send.busy);
    return () => onBusy?.(false);
  }, [onBusy, send.busy]);

  function begin(photos: Bytes[]): Promise<void> {
    // Choosing again after a failure replaces what failed.
    if (send.error) unsent.current = [];
    unsent.current.push(...photos.map((bytes) => ({ id: newId(), bytes })));
    return send.run();
  }

  return (
    <Stack>
      <PhotoButtons {...buttons} onPhotos={begin} />
      {send.busy && <ProgressBar label="Sending" done={done} />}
      <Notice tone="danger" text={send.error}>
        <Button label="Try again" onPress={send.run} />
      </Notice>
    </Stack>
  );
}
