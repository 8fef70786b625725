import { useEffect } from 'react';
import { prepareSearch, wordsOf } from './journal-search';
import type { Saved } from './records/shelf';
import { useRecordsInView } from './records/use-records-in-view';

/**
 * Reads the journal once this screen has what it needs. Entries are made ready to search as they come off the disk,
 * and those that arrive later in spare moments.
 */
export function useJournalAhead(ready: boolean): Saved<'journalEntry'>[] | undefined {
  const entries = useRecordsInView('journalEntry', ready, wordsOf);
  useEffect(() => entries && prepareSearch(entries), [entries]);
  return entries;
}
