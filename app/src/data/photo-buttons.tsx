import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import type { Bytes, ChosenPhoto } from '../device/abilities/photos';
import { useDevice } from '../device/context';
import { Button } from '../ui/button';
import { Inline, Stack } from '../ui/layout';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress';
import { PlainError } from './api';
import { useAction } from './use-action';

interface Props {
  label: string;
  most?: number;
  /** Gets the photos that could be read, as JPEGs ready to send. */
  onPhotos(photos: Bytes[]): unknown;
  /** Photos that are still being opened are nowhere else yet, so their form must wait for them. */
  onOpening(opening: boolean): void;
  fillsRow?: boolean;
  /** More buttons for the same row. */
  children?: ReactNode;
}

/** Photos from the library or the camera. */
export function PhotoButtons({ label, most = 1, onPhotos, onOpening, fillsRow, children }: Props): ReactNode {
  const { choosePhotos, takePhoto } = useDevice();
  const [opened, setOpened] = useState<number>();

  const pick = useAction(async (open: () => Promise<ChosenPhoto[] | 'refused'>) => {
    if (most < 1) throw new PlainError('There is no room for more photos here. Please remove one first.');
    const chosen = await open();
    if (chosen === 'refused')
      throw new PlainError(
        "The app may not use the camera. You can allow it in your phone's settings, or choose a photo.",
      );

    const taken = chosen.slice(0, most);
    const photos: Bytes[] = [];
    onOpening(true);
    try {
      // One at a time: each takes tens of megabytes while it is open.
      for (const [index, photo] of taken.entries()) {
        setOpened(index / taken.length);
        const jpeg = await photo.jpeg().catch(() => undefined);
        if (jpeg) photos.push(jpeg);
      }
      if (photos.length > 0) await onPhotos(photos);
    } finally {
      setOpened(undefined);
      onOpening(false);
    }

    const unread = taken.length - photos.length;
    if (unread > 0) {
      const which = taken.length === 1 ? 'That file' : `${unread} of those files`;
      throw new PlainError(`${which} could not be opened as a photo. JPEG, PNG and HEIC all work.`);
    }
    if (chosen.length > most)
      throw new PlainError(`There was room for ${most} of those photos, so the rest were left out.`);
  });

  const style = { flexGrow: fillsRow ? 1 : 0 };
  return (
    <Stack>
      <Inline>
        <Button
          icon={ImagePlus}
          label={label}
          onPress={() => pick.run(() => choosePhotos(most))}
          style={style}
        />
        {takePhoto && (
          <Button icon={Camera} label="Take a photo" onPress={() => pick.run(takePhoto)} style={style} />
        )}
        {children}
      </Inline>
      {opened !== undefined && <ProgressBar label="Opening" done={opened} />}
      <Notice tone="danger" text={pick.error} />
    </Stack>
  );
}
