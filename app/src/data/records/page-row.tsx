import { excerptOf } from '@grief/shared/rich-text';
import type { ReactNode } from 'react';
import type { Destination } from '../../routes';
import { useCardStyle } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { RecordLabels } from './record-labels';
import type { Saved } from './shelf';

interface Props {
  record: Saved<'journalEntry' | 'letter' | 'tributeDraft'>;
  eyebrow: string;
  heading: string | undefined;
  to: Destination;
  tone?: Tone;
  tags?: ReactNode[];
}

/** A journal entry, a letter or a tribute in its list. */
export function PageRow({ record, eyebrow, heading, to, tone, tags = [] }: Props): ReactNode {
  const excerpt = excerptOf(record.data.body);
  return (
    <Tappable to={to} style={[useCardStyle(tone), { paddingHorizontal: 20, paddingVertical: 16, gap: 4 }]}>
      <Text variant="small" color="textSoft">
        {eyebrow}
      </Text>
      {heading ? <Text variant="name">{heading}</Text> : null}
      {excerpt ? <Text variant="excerpt">{excerpt}</Text> : null}
      {(tags.length > 0 || record.twin || record.unsynced) && (
        <Inline gap={8} style={{ marginTop: 8 }}>
          {tags}
          <RecordLabels record={record} />
        </Inline>
      )}
    </Tappable>
  );
}
