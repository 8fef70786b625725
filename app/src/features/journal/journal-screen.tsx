import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { search } from '../../data/journal-search';
import { useRecords } from '../../data/records/hooks';
import type { Saved } from '../../data/records/shelf';
import { SyncNotice } from '../../data/records/sync-notice';
import { useEditorAhead } from '../../data/use-editor-ahead';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { optionsOf } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { Field } from '../../ui/field';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/progress';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Tabs } from '../../ui/tabs';
import { CheckInRow, NoCheckIns } from './check-in-row';
import { EntryRow } from './entry-row';
import { PatternsTab } from './patterns-tab';
import { useEntries } from './use-entries';

const TABS = optionsOf({ entries: 'Entries', 'check-ins': 'Check-ins', patterns: 'Patterns' });

export function JournalScreen({ route, navigation }: ScreenProps<'Journal'>): ReactNode {
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'entries';
  const { entries, complete } = useEntries();
  const checkIns = useRecords('checkIn');
  const [query, setQuery] = useState('');
  const asked = useDeferredValue(query.trim());
  const found = useMemo(() => search(entries ?? [], asked), [entries, asked]);
  useEditorAhead();
  if (!entries || !checkIns) return <LoadingScreen />;

  const days = [...checkIns].sort((a, b) => (a.data.date < b.data.date ? 1 : -1));
  const write = <Button kind="main" icon={PenLine} label="Write an entry" to={{ screen: 'JournalEntry' }} />;
  return (
    <ListScreen<Saved<'journalEntry'> | Saved<'checkIn'>>
      title="Journal"
      items={{ entries: found, 'check-ins': days, patterns: [] }[tab]}
      row={(record) => (isEntry(record) ? <EntryRow entry={record} /> : <CheckInRow checkIn={record} />)}
    >
      <Tabs options={TABS} value={tab} onChange={(tab) => navigation.setParams({ tab })} />
      <SyncNotice />
      {tab === 'entries' && entries.length === 0 && (
        <EmptyState
          icon={NotebookPen}
          title="A place to put it down"
          text="Write a line or a page, whenever you want to. It needn't make sense, and it isn't shared with your family."
        >
          {write}
        </EmptyState>
      )}
      {tab === 'entries' && entries.length > 0 && (
        <>
          {write}
          <Field
            label="Search your entries"
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          <Notice text={asked && (complete ? describeMatches(found.length) : 'Still looking…')} />
        </>
      )}
      {tab === 'check-ins' && checkIns.length === 0 && <NoCheckIns />}
      {tab === 'patterns' && (complete ? <PatternsTab entries={entries} checkIns={checkIns} /> : <Loading />)}
    </ListScreen>
  );
}

function isEntry(record: Saved<'journalEntry'> | Saved<'checkIn'>): record is Saved<'journalEntry'> {
  return 'body' in record.data;
}

function describeMatches(count: number): string {
  if (count === 0) return 'No entries match. Try fewer words, or part of one.';
  return count === 1 ? '1 entry matches.' : `${count.toLocaleString()} entries match.`;
}
