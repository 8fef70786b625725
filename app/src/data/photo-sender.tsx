import { newId } from '@grief/shared/ids';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import type { Bytes } from '../device/abilities/photos';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { PhotoButtons } from './photo-buttons';
import { useUploads } from './uploads/hooks';
import { PHOTO_UPLOADS, useEraseUnwanted, WantedPhoto } from './uploads/photos';
import { UploadStatus } from './uploads/upload-status';

interface Props extends Omit<ComponentProps<typeof PhotoButtons>, 'onPhotos'> {
  /** The space that the photos are for. Without one, they are the user's own portraits. */
  spaceId?: string;
  /** The photos that the form holds. */
  ids: string[];
  /** Called once they are safe on this device. The form must keep these ids, or the photos are erased. */
  onChosen(ids: string[]): void;
}

/**
 * Chooses photos for a kept form, and shows how sending them is going. They are held on the device until the form
 * is saved, and erased if they are replaced, removed or discarded with it.
 */
export function PhotoSender({ spaceId, ids, onChosen, ...buttons }: Props): ReactNode {
  const { uploads, add, retry } = useUploads(PHOTO_UPLOADS);
  const eraseUnwanted = useEraseUnwanted();
  // The user may go on typing while photos are opened, so they must join the form as it is by then, or it may be gone.
  const joinForm = useRef<Props['onChosen']>(undefined);
  useEffect(() => {
    joinForm.current = onChosen;
    return () => (joinForm.current = undefined);
  });

  async function hold(photos: Bytes[]): Promise<void> {
    const label = {
      purpose: spaceId ? 'photo' : 'portrait',
      spaceId: spaceId ?? null,
      mime: 'image/jpeg',
    } as const;
    const held: string[] = [];
    try {
      for (const bytes of photos) {
        const id = newId();
        await add({ id, details: null, file: { ...label, id }, held: true }, bytes);
        held.push(id);
      }
    } finally {
      if (!joinForm.current) held.forEach(eraseUnwanted);
      else if (held.length > 0) joinForm.current(held);
    }
  }

  const unsent = uploads.filter(({ id, held }) => ids.includes(id) && !held);
  const shown = unsent.find(({ error }) => !error) ?? unsent[0];
  return (
    <Stack>
      {ids.map((id) => (
        <WantedPhoto key={id} id={id} />
      ))}
      <PhotoButtons {...buttons} onPhotos={hold} />
      {unsent.length > 1 && <Text color="textSoft">{unsent.length} photos are still to be sent.</Text>}
      {shown && <UploadStatus upload={shown} retry={retry} />}
    </Stack>
  );
}
