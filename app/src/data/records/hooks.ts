import type { DataOf, Kind } from '@grief/shared/records/kinds';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSignal } from '../signal';
import { useUserData } from '../user-data';
import type { Version } from './changes';
import { openDraft, type Draft, type DraftState } from './draft';
import type { Saved } from './shelf';

/** All of a user's records of one kind, in no particular order. Undefined until the device has read them. */
export function useRecords<K extends Kind>(kind: K): Saved<K>[] | undefined {
  const { records } = useUserData();
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void records.list(kind).catch(setFailure), [records, kind]);
  if (failure) throw failure;
  return useSyncExternalStore(records.subscribe, () => records.peek(kind));
}

export type Start<K extends Kind> = Version & { data: DataOf<K> };
export type OpenDraft<K extends Kind> = DraftState<K> & Pick<Draft<K>, 'change' | 'settle' | 'remove'>;

/**
 * Writing that saves itself. `from` is read once: a saved record, or `{ id, revs: [], data }` for a new one,
 * which is stored only when something is typed.
 */
export function useDraft<K extends Kind>(kind: K, from: Start<K>): OpenDraft<K> {
  const { records } = useUserData();
  const [draft] = useState(() => openDraft(records, kind, from, from.data));
  return { ...draft, ...useSignal(draft) };
}
