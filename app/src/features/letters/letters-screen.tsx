import { localDay } from '@grief/shared/dates';
import Mail from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { dayName } from '../../data/day-name';
import { usePeople } from '../../data/people';
import { PageRow } from '../../data/records/page-row';
import { SyncNotice } from '../../data/records/sync-notice';
import { useRecordsInView } from '../../data/records/use-records-in-view';
import { useEditorAhead } from '../../data/use-editor-ahead';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { addressOf } from './addressee';

export function LettersScreen(): ReactNode {
  const letters = useRecordsInView('letter');
  const people = usePeople();
  useEditorAhead();
  if (!letters || !people) return <LoadingScreen />;

  const name = (people.length === 1 && people[0]?.data.name) || 'them';
  const write = <Button kind="main" icon={PenLine} label="Write a letter" to={{ screen: 'Letter' }} />;
  return (
    <ListScreen
      title="Letters"
      intro={letters.length > 0 ? "These aren't shared with your family." : undefined}
      items={[...letters].sort((a, b) => (a.data.createdAt < b.data.createdAt ? 1 : -1))}
      row={(letter) => (
        <PageRow
          tone="memory"
          record={letter}
          eyebrow={dayName(localDay(new Date(letter.data.createdAt)))}
          heading={[addressOf(letter.data, people), letter.data.title.trim()].filter(Boolean).join(': ')}
          to={{ screen: 'Letter', params: { id: letter.id } }}
        />
      )}
    >
      <SyncNotice />
      {letters.length > 0 ? (
        write
      ) : (
        <EmptyState
          icon={Mail}
          tone="memory"
          title={`Write what you'd like to say to ${name}`}
          text="It might be news, thanks, or something that was never said. It isn't shared with your family."
        >
          {write}
        </EmptyState>
      )}
    </ListScreen>
  );
}
