import { useCallback, useEffect, useState } from 'react';
import type { LocalDatabase } from '../device/abilities/database';
import { useDevice } from '../device/context';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { useUserData } from './user-data';

/**
 * State for words that are typed but not yet sent. It survives leaving the screen and closing the app, and is
 * erased at sign-out. Set it to undefined once the words are safely somewhere else. While storage will not take
 * them the user is told, and asked before leaving.
 */
export function useKept<T>(
  key: string,
): [value: T | undefined, keep: (value: T | undefined) => Promise<void>, loaded: boolean] {
  const { noun, toast } = useDevice();
  const { database } = useUserData();
  const [kept, setKept] = useState<{ key: string; value: T | undefined }>();
  const [atRisk, setAtRisk] = useState(false);
  const leave = useLeaveGuard(atRisk);

  useEffect(() => {
    if (atRisk) toast(`This is not being kept on your ${noun}, perhaps because storage is full.`);
  }, [atRisk, noun, toast]);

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
      // The screen may close straight after this, before it is next drawn.
      if (value === undefined) leave(() => setAtRisk(false));
      return database
        .write((writer) =>
          value === undefined ? writer.delete('forms', key) : writer.put('forms', key, value),
        )
        .then(
          () => setAtRisk(false),
          () => setAtRisk(value !== undefined),
        );
    },
    [database, key, leave],
  );
  return kept?.key === key ? [kept.value, keep, true] : [undefined, keep, false];
}

/** For a screen that has closed. It may have been opened again since, and other words be kept under its key. */
export function forgetKeptIf<T>(database: LocalDatabase, key: string, isSent: (kept: T) => boolean): void {
  database
    .write(async (writer) => {
      const kept = await writer.get<T>('forms', key);
      if (kept && isSent(kept)) await writer.delete('forms', key);
    })
    .catch(() => undefined);
}
