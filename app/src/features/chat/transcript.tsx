import type { ChatMessage } from '@grief/shared/contract/chat';
import { highestRisk, showsCard, SUPPORT_WORDS } from '@grief/shared/crisis/risk';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, type ReactNode } from 'react';
import { describeProgress } from '../../data/ai';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { CompanionWords, Help, OwnWords } from './bubbles';
import type { Talk } from './use-talk';

/** What stands in place of a reply: its progress, or why there is none. */
function Awaited({ message, talk }: { message: ChatMessage; talk: Talk }): ReactNode {
  const { live, problem } = talk;
  if (live?.messageId !== message.id) {
    return (
      <Notice
        text={
          problem?.messageId === message.id ? problem.text : 'This has no reply. Your words are still here.'
        }
      >
        <Button icon={RotateCw} label="Send again" onPress={() => talk.resend(message)} />
      </Notice>
    );
  }
  return (
    <>
      {live.text ? <CompanionWords text={live.text} /> : null}
      <Inline gap={4} style={{ justifyContent: 'space-between' }}>
        <Text role="status" variant="small" color="textSoft">
          {describeProgress(live.progress)}
        </Text>
        {!talk.sending && <Button kind="quiet" icon={CircleStop} label="Stop" onPress={talk.stop} />}
      </Inline>
    </>
  );
}

interface Props {
  messages: ChatMessage[];
  talk: Talk;
  /** What goes above the first answer to a step. */
  stepHeading?: (stepIndex: number) => ReactNode;
  onHelpShown(y: number): void;
}

/** Its parts are direct children of what scrolls, so that each knows its own distance from the top. */
export function Transcript({ messages, talk, stepHeading, onHelpShown }: Props): ReactNode {
  const byPosition = new Map(messages.map((message) => [message.position, message]));
  const own = messages.filter(({ role }) => role === 'user');
  const firstOnSuicideLoss = own.find(({ risk }) => risk === 'suicideLoss');
  return (
    <>
      {own.map((message, index) => {
        const reply = byPosition.get(message.position + 1);
        const risk = highestRisk([message.risk, reply?.risk ?? 'none']);
        return (
          <Fragment key={message.id}>
            {message.stepIndex !== own[index - 1]?.stepIndex && stepHeading?.(message.stepIndex)}
            <OwnWords text={message.text} />
            <Help key={risk} risk={risk} onShown={index === own.length - 1 ? onHelpShown : undefined} />
            {reply ? <CompanionWords text={reply.text} /> : <Awaited message={message} talk={talk} />}
            {reply && message === firstOnSuicideLoss && (
              <Row
                eyebrow="A guide, if you'd like it"
                title="After a death by suicide"
                leading={<IconBadge glyph={BookOpen} />}
                to={{ screen: 'Article', params: { id: 'after-a-suicide' } }}
              />
            )}
          </Fragment>
        );
      })}
      <Help key={talk.unsentRisk} risk={talk.unsentRisk} onShown={onHelpShown} />
      {(talk.unsentRisk === 'unclear' || showsCard(talk.unsentRisk)) && (
        <CompanionWords text={SUPPORT_WORDS[talk.unsentRisk]} />
      )}
    </>
  );
}
