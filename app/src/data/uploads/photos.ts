import { useEffect, useRef, useSyncExternalStore } from 'react';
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

/**
 * For a form that is saved on the server, which must have its photos first. What it gives waits for them, or throws.
 * That can take minutes, so it gives false if the form was left or its photos changed: the save must then stop.
 */
export function usePhotosSent(ids: (string | null | undefined)[]): () => Promise<boolean> {
  const { network, toast } = useDevice();
  const queue = useQueue(PHOTO_UPLOADS);
  const changes = useRef(0);
  const chosen = ids.join();
  useEffect(() => () => void changes.current++, [chosen]);

  return async () => {
    const before = changes.current;
    const anyUnsent = (): boolean => queue.get().some(({ id }) => ids.includes(id));
    await queue.reload();
    if (!anyUnsent()) return true;
    await queue.retry();
    if (changes.current !== before) {
      toast('Saving stopped while a photo was still being sent.');
      return false;
    }
    if (!anyUnsent()) return true;
    throw new PlainError(
      network.isOnline()
        ? 'A photo could not be sent, so this has not been saved yet. Please try again, or remove the photo.'
        : "You're offline. Please save this again when you have a connection.",
    );
  };
}
