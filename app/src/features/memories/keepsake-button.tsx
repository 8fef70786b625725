import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import type { Memory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import { fillBoard } from '../../data/memories';
import { loadPhoto, PhotoGone } from '../../data/photo-cache';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { keepsake, volumesOf } from './keepsake';

/** Beyond this many photos, full sizes would be too much for a phone to hold at once. */
const MOST_AT_FULL_SIZE = 40;

export function KeepsakeButton({ space }: { space: Space }): ReactNode {
  const device = useDevice();
  const session = useSession();
  const { database } = useUserData();
  const [volumes, setVolumes] = useState<Memory[][]>();
  const [done, setDone] = useState(0);

  const print = useAction(async (memories: Memory[]) => {
    setVolumes(undefined);
    const ids = [space.photoId, ...memories.map(({ photo }) => photo?.id)].flatMap((id) => id ?? []);
    const size = ids.length > MOST_AT_FULL_SIZE ? 'thumbnail' : 'full';
    const pictures = new Map<string, ReturnType<typeof device.pictureUri>>();
    try {
      for (const id of ids) {
        setDone(pictures.size / ids.length);
        const bytes = await loadPhoto(session, database, id, size).catch((failure: unknown) => {
          // Trying again would never bring it back, so the book goes without it.
          if (!(failure instanceof PhotoGone)) throw failure;
        });
        if (bytes) pictures.set(id, device.pictureUri(bytes, PHOTO_SIZES[size].mime));
      }
      await device.print(keepsake(space, memories, (id) => pictures.get(id)?.uri));
    } finally {
      pictures.forEach((picture) => picture.release());
    }
  });

  const gather = useAction(async () => {
    const all = volumesOf((await fillBoard(session.api, space.id, Infinity)).memories);
    if (all.length > 1) setVolumes(all);
    else await print.run(all.flat());
  });

  return (
    <Stack gap={8} style={{ maxWidth: 400 }}>
      <Button
        kind="quiet"
        icon={BookOpen}
        label="Print a keepsake book"
        busy={gather.busy || print.busy}
        onPress={gather.run}
        style={{ marginHorizontal: 0 }}
      />
      {print.busy && <ProgressBar label="Gathering the photos" done={done} />}
      <Notice tone="danger" text={gather.error ?? print.error} />
      {volumes && (
        <Dialog title="Which volume?" onClose={() => setVolumes(undefined)}>
          <Text>There are too many memories for one book. The earliest are in volume 1.</Text>
          {volumes.map((memories, index) => (
            <Button key={index} label={`Print volume ${index + 1}`} onPress={() => print.run(memories)} />
          ))}
          <Button kind="quiet" label="Not now" onPress={() => setVolumes(undefined)} />
        </Dialog>
      )}
    </Stack>
  );
}
