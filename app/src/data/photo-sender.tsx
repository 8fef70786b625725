import { newId } from '@grief/shared/ids';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import type { Bytes } from '../device/abilities/photos';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { PhotoButtons } from './photo-buttons';
import { useUploads } from './uploads/hooks';
import { PHOTO_UPLOADS } from './uploads/photos';
import { UploadStatus } from './uploads/upload-status';

interface Props extends Omit<ComponentProps<typeof PhotoButtons>, 'onPhotos'> {
  /** The space that the photos are for. Without one, they are the user's own portraits. */
  spaceId?: string;
  /** The photos that the form holds. */
  ids: string[];
  /** Called once they are safe on this device, which may be long before the server has them. */
  onChosen(ids: string[]): void;
}

/** Chooses photos for a form that stores their ids, and shows how sending them is going. */
export function PhotoSender({ spaceId, ids, onChosen, ...buttons }: Props): ReactNode {
  const { uploads, add, retry, discard } = useUploads(PHOTO_UPLOADS);
  const chosenHere = useRef(new Set<string>());
  // The user may go on typing while photos are opened, so they must join the form as it is by then.
  const form = useRef({ ids, onChosen });
  useEffect(() => {
    // One that was chosen by mistake, and removed again, should never be sent.
    for (const id of form.current.ids)
      if (!ids.includes(id) && chosenHere.current.delete(id)) discard(id).catch(() => undefined);
    form.current = { ids, onChosen };
  });

  async function enqueue(photos: Bytes[]): Promise<void> {
    const label = {
      purpose: spaceId ? 'photo' : 'portrait',
      spaceId: spaceId ?? null,
      mime: 'image/jpeg',
    } as const;
    const queued: string[] = [];
    try {
      for (const bytes of photos) {
        const id = newId();
        await add({ id, details: null, file: { ...label, id } }, bytes);
        chosenHere.current.add(id);
        queued.push(id);
      }
    } finally {
      if (queued.length > 0) form.current.onChosen(queued);
    }
  }

  const unsent = uploads.filter(({ id }) => ids.includes(id));
  const shown = unsent.find(({ error }) => !error) ?? unsent[0];
  return (
    <Stack>
      <PhotoButtons {...buttons} onPhotos={enqueue} />
      {unsent.length > 1 && <Text color="textSoft">{unsent.length} photos are still to be sent.</Text>}
      {shown && <UploadStatus upload={shown} retry={retry} />}
    </Stack>
  );
}
