import { useCallback, useEffect, useState } from 'react';
import { useUserData } from './user-data';

/**
 * State for words that are typed but not yet sent. It survives leaving the screen and closing the app, and is
 * erased at sign-out. Set it to undefined once the words are safely somewhere else.
 */
export function useKept<T>(
  key: string,
): [value: T | undefined, keep: (value: T | undefined) => void, loaded: boolean] {
  const { database } = useUserData();
  const [kept, setKept] = useState<{ key: string; value: T | undefined }>();

  useEffect(() => {
    let wanted = true;
    void database
      .read((reader) => reader.get<T>('forms', key))
      .catch(() => undefined)
      .then((value) => wanted && setKept((typed) => (typed?.key === key ? typed : { key, value })));
    return () => void (wanted = false);
  }, [database, key]);

  const keep = useCallback(
    (value: T | undefined) => {
      setKept({ key, value });
      // With storage full, the words are still on the screen.
      database
        .write((writer) =>
          value === undefined ? writer.delete('forms', key) : writer.put('forms', key, value),
        )
        .catch(() => undefined);
    },
    [database, key],
  );
  return kept?.key === key ? [kept.value, keep, true] : [undefined, keep, false];
}
