import type { Kind } from '@grief/shared/records/kinds';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useUserData } from '../user-data';
import type { Prepare, Saved } from './shelf';

/** `useRecords` for a list that stays mounted under its editor: it rests there, and is not drawn again for each key. */
export function useRecordsInView<K extends Kind>(
  kind: K,
  wanted = true,
  prepare?: Prepare<K>,
): Saved<K>[] | undefined {
  const { records } = useUserData();
  const [list, setList] = useState(records.peek(kind));
  const [failure, setFailure] = useState<Error>();
  useFocusEffect(
    useCallback(() => {
      const show = (): void => setList(records.peek(kind));
      if (wanted) records.list(kind, prepare).then(show, setFailure);
      return records.subscribe(show);
    }, [records, kind, wanted, prepare]),
  );
  if (failure) throw failure;
  return list;
}
