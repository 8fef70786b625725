import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { forgetPhotosOf } from '../../data/photo-cache';
import { useSpaces } from '../../data/spaces';
import { useUserData } from '../../data/user-data';

const KNOWN = 'known-spaces';

/** Erases what this device kept for reading offline from any space that the user is no longer in. */
export function useForgetDeparted(): void {
  const { database } = useUserData();
  const { data: spaces } = useSpaces();
  const { mutate } = useSWRConfig();

  useEffect(() => {
    if (!spaces) return;
    const current = spaces.map(({ id }) => id);
    const forgetting = database.write(async (writer) => {
      const known = (await writer.get<string[]>('cache', KNOWN)) ?? [];
      for (const spaceId of known.filter((id) => !current.includes(id))) {
        const prefix = `spaces/${spaceId}`;
        // Left in memory, it would be stored again by the next screen that asked for it.
        void mutate((key) => String(key).startsWith(prefix), undefined);
        await writer.clear('cache', prefix);
        await forgetPhotosOf(writer, spaceId);
      }
      await writer.put('cache', KNOWN, current);
    });
    // Nothing is half done, and it is tried again when the app is next opened.
    forgetting.catch(() => undefined);
  }, [database, mutate, spaces]);
}
