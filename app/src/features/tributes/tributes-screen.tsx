import { localDay } from '@grief/shared/dates';
import Mic from 'lucide-react-native/icons/mic';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { dayName } from '../../data/day-name';
import { PageRow } from '../../data/records/page-row';
import { SyncNotice } from '../../data/records/sync-notice';
import { useRecordsInView } from '../../data/records/use-records-in-view';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { titleOf } from './tribute';

export function TributesScreen(): ReactNode {
  const drafts = [...(useRecordsInView('tributeDraft') ?? [])].sort((a, b) =>
    a.data.createdAt < b.data.createdAt ? 1 : -1,
  );
  return (
    <Screen
      title="Obituary and eulogy"
      intro="You don't have to start from a blank page. Answer a few questions, and they become a draft that you can change."
    >
      <SyncNotice />
      <Stack>
        <Row
          title="Write an obituary"
          hint="A notice of their life, for a paper or a website"
          leading={<IconBadge glyph={Newspaper} tone="memory" />}
          to={{ screen: 'Tribute', params: { type: 'obituary' } }}
        />
        <Row
          title="Write a eulogy"
          hint="Words to say at the funeral"
          leading={<IconBadge glyph={Mic} tone="memory" />}
          to={{ screen: 'Tribute', params: { type: 'eulogy' } }}
        />
      </Stack>
      {drafts.length > 0 && (
        <Section title="Your drafts">
          {drafts.map((draft) => (
            <PageRow
              key={draft.id}
              tone="memory"
              record={draft}
              eyebrow={dayName(localDay(new Date(draft.data.createdAt)))}
              heading={titleOf(draft.data)}
              to={{ screen: 'Tribute', params: { id: draft.id } }}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
