import { differsFromPlan, type Memorial, type MemorialContent } from '@grief/shared/contract/memorial';
import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import Quote from 'lucide-react-native/icons/quote';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { counted } from '../../data/counted';
import { useKept } from '../../data/use-kept';
import { Row } from '../../ui/card';
import { IconBadge, type Glyph } from '../../ui/icon';
import { Tag } from '../../ui/notice';
import { editsKey, PART_TITLES, type Part } from './parts';

function partsOf({ photos, stories }: MemorialContent): [Part, Glyph, hint: string][] {
  return [
    ['about', UserRound, 'Name, headline, dates and biography'],
    [
      'photos',
      Images,
      photos.length > 0 ? counted(photos.length, 'photo') : 'Your own, or from the memory board',
    ],
    [
      'stories',
      Quote,
      stories.length > 0
        ? counted(stories.length, 'story', 'stories')
        : 'Written here, or from the memory board',
    ],
    ['service', CalendarDays, 'When and where, a livestream, a cause'],
  ];
}

function Unsaved({ spaceId, part }: { spaceId: string; part: Part }): ReactNode {
  const [edits] = useKept(editsKey(spaceId, part));
  return <Tag tone="memory" text={edits !== undefined && 'You have unsaved changes'} />;
}

export function PartRows({
  spaceId,
  memorial,
  moderates,
}: {
  spaceId: string;
  memorial: Memorial;
  moderates: boolean;
}): ReactNode {
  // What is unsaved is read again each time that the user comes back from the editor.
  const focused = useIsFocused();
  return (
    <>
      {partsOf(memorial.draft).map(([part, glyph, hint]) => (
        <Row
          key={part}
          title={PART_TITLES[part]}
          hint={hint}
          leading={<IconBadge glyph={glyph} tone="memory" />}
          to={{ screen: 'MemorialPart', params: { spaceId, part } }}
        >
          {focused && <Unsaved spaceId={spaceId} part={part} />}
          <Tag
            tone="memory"
            text={
              part === 'service' &&
              differsFromPlan(memorial.draft, memorial.planned) &&
              'Differs from the funeral plan'
            }
          />
        </Row>
      ))}
      {moderates && (
        <Row
          title="Memories from visitors"
          hint={memorial.acceptsMemories ? 'On. You approve each one first.' : 'Off'}
          leading={<IconBadge glyph={MessageSquareHeart} tone="memory" />}
          to={{ screen: 'VisitorMemories', params: { spaceId } }}
        >
          <Tag tone="primary" text={memorial.waiting > 0 && `${memorial.waiting} waiting for you`} />
        </Row>
      )}
    </>
  );
}
