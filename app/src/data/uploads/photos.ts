import { useCallback, useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import type { Reader } from '../../device/abilities/database';
import { useDevice } from '../../device/context';
import { PlainError } from '../api';
import { useUserData } from '../user-data';
import { useQueue } from './hooks';
import type { Upload, UploadKind } from './queue';

/** Long enough for another tab to have put the photos that it was storing into its form. */
const STRAY_AFTER_MS = 10 * 60_000;

/** Photos that a form holds by id. It is saving the form that tells the server what they are for. */
export const PHOTO_UPLOADS: UploadKind<null> = { name: 'photo', finish: async () => undefined };

export function useIsUnsent(id: string): boolean {
  const { subscribe, get } = useQueue(PHOTO_UPLOADS);
  return useSyncExternalStore(subscribe, () => get().some((upload) => upload.id === id));
}

const keyOf = (id: string): string => `${PHOTO_UPLOADS.name}/${id}`;

async function isUnwanted(reader: Reader, id: string): Promise<boolean> {
  const upload = await reader.get<Upload<null>>('uploads', keyOf(id));
  // Each form has its own shape, but no id can turn up in one by chance.
  return Boolean(upload?.held) && !JSON.stringify(await reader.all('forms')).includes(id);
}

/** What it gives erases a held photo once no tab has it in an open form, unless a kept form still has it. */
export function useEraseUnwanted(): (id: string) => void {
  const { tabs } = useDevice();
  const { database } = useUserData();
  const { discard } = useQueue(PHOTO_UPLOADS);
  return useCallback(
    (id) => {
      async function erase(): Promise<void> {
        if (await database.read((reader) => isUnwanted(reader, id))) await discard(id);
      }
      // If this fails it stays held, and is erased as a stray when the app is next opened.
      (tabs?.takeTurn(keyOf(id), erase) ?? erase()).catch(() => undefined);
    },
    [tabs, database, discard],
  );
}

/** Holds the photo's turn for as long as it is rendered, since another tab may discard the same kept form. */
export function WantedPhoto({ id }: { id: string }): null {
  const { tabs } = useDevice();
  const eraseUnwanted = useEraseUnwanted();
  useEffect(() => {
    let letGo: () => void;
    const wanted = new Promise<void>((resolve) => (letGo = resolve));
    void tabs?.takeTurn(keyOf(id), () => wanted);
    return () => {
      letGo();
      eraseUnwanted(id);
    };
  }, [tabs, id, eraseUnwanted]);
  return null;
}

/** Erases photos that were left without a form, as when the app was ended in the middle of storing them. */
export function useEraseStrays(): void {
  const { reload, get } = useQueue(PHOTO_UPLOADS);
  const eraseUnwanted = useEraseUnwanted();
  useEffect(() => {
    const before = Date.now() - STRAY_AFTER_MS;
    void reload().then(() => {
      for (const { id, queuedAt } of get()) if (queuedAt < before) eraseUnwanted(id);
    });
  }, [reload, get, eraseUnwanted]);
}

/**
 * For a form that is saved on the server, which must have its photos first. What it gives sends them, or throws.
 * That can take minutes, so it gives false if the form was left or its photos changed: the save must then stop.
 */
export function usePhotosSent(ids: (string | null | undefined)[]): () => Promise<boolean> {
  const { network, toast } = useDevice();
  const queue = useQueue(PHOTO_UPLOADS);
  const changes = useRef(0);
  const chosen = ids.join();
  // Counted before the form is shown, or a Save pressed at once would take its restored photos for a change.
  useLayoutEffect(() => () => void changes.current++, [chosen]);

  return async () => {
    const before = changes.current;
    const unsent = (): string[] => queue.get().flatMap(({ id }) => (ids.includes(id) ? id : []));
    await queue.reload();
    if (unsent().length === 0) return true;
    await queue.sendHeld(unsent());
    if (changes.current !== before) {
      toast('Saving stopped while a photo was still being sent.');
      return false;
    }
    if (unsent().length === 0) return true;
    throw new PlainError(
      network.isOnline()
        ? 'A photo could not be sent, so this has not been saved yet. Please try again, or remove the photo.'
        : "You're offline. Please save this again when you have a connection.",
    );
  };
}
