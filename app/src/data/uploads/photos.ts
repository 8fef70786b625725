import { useSyncExternalStore } from 'react';
import { useDevice } from '../../device/context';
import { PlainError } from '../api';
import { useQueue } from './hooks';
import type { UploadKind } from './queue';

/** Photos that a form holds by id. It is saving the form that tells the server what they are for. */
export const PHOTO_UPLOADS: UploadKind<null> = { name: 'photo', finish: async () => undefined };

export function useIsUnsent(id: string): boolean {
  const { subscribe, get } = useQueue(PHOTO_UPLOADS);
  return useSyncExternalStore(subscribe, () => get().some((upload) => upload.id === id));
}

/** For a form that is saved on the server, which must have its photos first. What it gives waits for them, or throws. */
export function usePhotosSent(): (ids: (string | null | undefined)[]) => Promise<void> {
  const { network } = useDevice();
  const queue = useQueue(PHOTO_UPLOADS);
  return async (ids) => {
    const anyUnsent = (): boolean => queue.get().some(({ id }) => ids.includes(id));
    await queue.reload();
    if (anyUnsent()) await queue.retry();
    if (!anyUnsent()) return;
    throw new PlainError(
      network.isOnline()
        ? 'A photo could not be sent, so this has not been saved yet. Please try again, or remove the photo.'
        : "You're offline. Please save this again when you have a connection.",
    );
  };
}
