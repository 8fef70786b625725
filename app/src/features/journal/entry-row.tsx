import { memo, type ReactNode } from 'react';
import { dayName } from '../../data/day-name';
import { MoodTag } from '../../data/mood';
import { promptById } from '../../data/prompts';
import { PageRow } from '../../data/records/page-row';
import type { Saved } from '../../data/records/shelf';
import { Tag } from '../../ui/notice';

export const EntryRow = memo(function EntryRow({ entry }: { entry: Saved<'journalEntry'> }): ReactNode {
  const { date, title, promptId, mood, tags } = entry.data;
  const named = tags.map((tag, index) => <Tag key={index} text={tag} />);
  return (
    <PageRow
      record={entry}
      eyebrow={dayName(date)}
      heading={title.trim() || promptById(promptId)?.text}
      tags={mood ? [<MoodTag key="mood" mood={mood} />, ...named] : named}
      to={{ screen: 'JournalEntry', params: { id: entry.id } }}
    />
  );
});
