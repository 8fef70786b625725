import { useEffect, useMemo, useState } from 'react';
import type { Saved } from '../../data/records/shelf';
import { useJournalAhead } from '../../data/use-journal-ahead';
import { useUserData } from '../../data/user-data';

type Entry = Saved<'journalEntry'>;

const NEWEST = 'journal/newest';
const SCREENFUL = 12;

function newestFirst(entries: Entry[]): Entry[] {
  return [...entries].sort(({ data: a }, { data: b }) =>
    (a.date === b.date ? a.createdAt < b.createdAt : a.date < b.date) ? 1 : -1,
  );
}

/**
 * The journal, newest first. Years of entries take a moment to read, so the device remembers the ids of those
 * at the top, and shows them until the list is `complete`.
 */
export function useEntries(): { entries: Entry[] | undefined; complete: boolean } {
  const { database, records } = useUserData();
  const [top, setTop] = useState<Entry[]>();
  const all = useJournalAhead(top !== undefined);
  const known = all ?? (top?.length ? top : undefined);
  const entries = useMemo(() => known && newestFirst(known), [known]);

  useEffect(() => {
    database
      .read((reader) => reader.get<string[]>('cache', NEWEST))
      .then((ids = []) => records.glance('journalEntry', ids))
      .then(setTop, () => setTop([]));
  }, [database, records]);

  useEffect(() => {
    if (!all || !entries) return;
    const ids = entries.slice(0, SCREENFUL).map(({ id }) => id);
    // Without it the journal only opens a little later.
    database.write((writer) => writer.put('cache', NEWEST, ids)).catch(() => undefined);
  }, [database, all, entries]);

  return { entries, complete: all !== undefined };
}
