import { oneAtATime } from '@grief/shared/in-turn';
import { useCallback, useEffect, useState } from 'react';
import type { LocalDatabase } from '../device/abilities/database';
import { useDevice } from '../device/context';
import { useLeaveGuard } from '../ui/use-leave-guard';
import { useUserData } from './user-data';

/** For words that the device may hold only as ciphertext. Give the same one on every render. */
export interface Cipher {
  close(value: unknown): Promise<string>;
  open(stored: string): Promise<unknown>;
}

/** Resolves once the device has it, or has failed to take it. Never throws. */
type Keep<T> = (value: T | undefined) => Promise<void>;

interface Kept<T> {
  value: T | undefined;
  keep: Keep<T>;
  loaded: boolean;
  /** It was begun on an earlier visit. */
  restored: boolean;
  /** Storage would not take it. */
  atRisk: boolean;
}

/** `useKept` for a caller that has a leave guard of its own. */
export function useKeptUnguarded<T>(key: string, cipher?: Cipher): Kept<T> {
  const { noun, toast } = useDevice();
  const { database } = useUserData();
  const [kept, setKept] = useState<{ key: string; value: T | undefined; restored: boolean }>();
  const [atRisk, setAtRisk] = useState(false);
  const [inTurn] = useState(oneAtATime);

  useEffect(() => {
    if (atRisk) toast(`This is not being kept on your ${noun}, perhaps because storage is full.`);
  }, [atRisk, noun, toast]);

  useEffect(() => {
    let wanted = true;
    void database
      .read((reader) => reader.get('forms', key))
      .then((stored) => (cipher && typeof stored === 'string' ? cipher.open(stored) : stored))
      .catch(() => undefined)
      .then((value) => {
        const found = { key, value: value as T | undefined, restored: value !== undefined };
        if (wanted) setKept((typed) => (typed?.key === key ? typed : found));
      });
    return () => void (wanted = false);
  }, [database, key, cipher]);

  const keep = useCallback<Keep<T>>(
    (value) => {
      const gone = value === undefined;
      setKept((before) => ({ key, value, restored: !gone && before?.key === key && before.restored }));
      const store = (stored: unknown): Promise<void> =>
        database.write((writer) => (gone ? writer.delete('forms', key) : writer.put('forms', key, stored)));
      // Encrypting takes a moment, and an earlier value must never land on top of a later one.
      const storing = cipher ? inTurn(async () => gone || cipher.close(value)).then(store) : store(value);
      return storing.then(
        () => setAtRisk(false),
        () => setAtRisk(!gone),
      );
    },
    [database, key, cipher, inTurn],
  );

  const own = kept?.key === key ? kept : undefined;
  return { value: own?.value, keep, loaded: Boolean(own), restored: Boolean(own?.restored), atRisk };
}

/**
 * State for words that are typed but not yet sent. It survives leaving the screen and closing the app, and is
 * erased at sign-out. Set it to undefined once the words are safely somewhere else. While storage will not take
 * them the user is told, and asked before leaving.
 */
export function useKept<T>(key: string): [value: T | undefined, keep: Keep<T>, loaded: boolean] {
  const { value, keep, loaded, atRisk } = useKeptUnguarded<T>(key);
  const leave = useLeaveGuard(atRisk);
  const keepOrLetGo = useCallback<Keep<T>>(
    (next) => {
      // The screen may close straight after this, before it is next drawn.
      if (next === undefined) leave(() => undefined);
      return keep(next);
    },
    [keep, leave],
  );
  return [value, keepOrLetGo, loaded];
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
