import { useEffect } from 'react';
import { prepareSearch } from './journal-search';
import { useRecordsInView } from './records/use-records-in-view';

/** Reads the journal once this screen has what it needs, so that years of entries can be searched on opening. */
export function useJournalAhead(ready: boolean): void {
  const entries = useRecordsInView('journalEntry', ready);
  useEffect(() => entries && prepareSearch(entries), [entries]);
}
