import { useEffect } from 'react';
import { useSpaces } from '../../data/spaces';
import { useUserData } from '../../data/user-data';

const KNOWN = 'known-spaces';

/** Erases what this device kept for reading offline from any space that the user is no longer in. */
export function useForgetDeparted(): void {
  const { database } = useUserData();
  const { data: spaces } = useSpaces();

  useEffect(() => {
    if (!spaces) return;
    const current = spaces.map(({ id }) => id);
    const forgetting = database.write(async (writer) => {
      for (const id of (await writer.get<string[]>('cache', KNOWN)) ?? [])
        if (!current.includes(id)) await writer.clear('cache', `spaces/${id}`);
      await writer.put('cache', KNOWN, current);
    });
    // Nothing is half done, and it is tried again when the app is next opened.
    forgetting.catch(() => undefined);
  }, [database, spaces]);
}
