import type { ChatThread, SessionTemplate } from '@grief/shared/contract/chat';
import Anchor from 'lucide-react-native/icons/anchor';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { AiGate } from '../../data/ai';
import { useServerData } from '../../data/use-server-data';
import { useProfile } from '../../data/user-data';
import type { Destination } from '../../routes';
import { Row } from '../../ui/card';
import { IconBadge, type Glyph } from '../../ui/icon';
import { Inline, Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Tag } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { placeOf, ThreadList, useThreads } from './thread-list';

const ICONS: Record<string, Glyph> = {
  'a-hard-moment': Anchor,
  'remembering-them': Heart,
  'awake-at-night': Moon,
  'if-only': Feather,
  'left-unsaid': MessageCircle,
  'a-hard-day-ahead': CalendarHeart,
};

function TemplateRow({
  template,
  begun,
}: {
  template: SessionTemplate;
  begun: ChatThread | undefined;
}): ReactNode {
  const locked = !useProfile().premium && template.premium && !begun;
  const start: Destination = locked
    ? { screen: 'Paywall', params: { reason: 'session' } }
    : { screen: 'GuidedSession', params: { templateId: template.id } };
  return (
    <Row
      title={template.title}
      hint={template.about}
      leading={<IconBadge glyph={ICONS[template.id] ?? Footprints} />}
      to={begun ? placeOf(begun) : start}
    >
      <Inline gap={8} style={{ marginTop: 8 }}>
        <Tag text={!begun && `${template.steps.length} steps`} />
        <Tag tone="primary" text={begun && `Carry on from step ${begun.stepIndex + 1}`} />
        <Tag icon={Lock} text={locked && 'Premium'} />
      </Inline>
    </Row>
  );
}

export function GuidedSessionsScreen(): ReactNode {
  const templates = useServerData('ai/sessions', (api) => api.chat.templates());
  const list = useThreads('guided');
  const threads = list.data?.threads ?? [];
  const begun = (id: string): ChatThread | undefined =>
    threads.find(({ sessionTemplateId, status }) => sessionTemplateId === id && status === 'active');
  return (
    <Screen
      title="Guided sessions"
      intro="A few questions, one at a time, with a short reply from an AI to each. You can skip any, or stop."
    >
      <AiGate>
        <Loaded from={templates}>
          {(all) => (
            <Stack>
              {all.map((template) => (
                <TemplateRow key={template.id} template={template} begun={begun(template.id)} />
              ))}
            </Stack>
          )}
        </Loaded>
      </AiGate>
      {threads.length > 0 && (
        <Section title="Your past sessions">
          <ThreadList list={list} />
        </Section>
      )}
    </Screen>
  );
}
