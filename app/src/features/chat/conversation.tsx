import type { Conversation as News, SessionTemplate } from '@grief/shared/contract/chat';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AiGate, useAiAllowed } from '../../data/ai';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Frame, usePageMargins } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { Composer } from './composer';
import { CurrentStep } from './current-step';
import { SessionProgress, StepQuestion } from './session-parts';
import { Transcript } from './transcript';
import { useAnnouncer } from './use-announcer';
import { useFollowing } from './use-following';
import { useTalk } from './use-talk';
import { useThread } from './use-thread';
import type { ThreadPlace } from './use-thread-place';

interface Props extends ThreadPlace {
  template?: SessionTemplate;
  /** What comes before the first message. */
  children: ReactNode;
}

export function Conversation({ threadId, saved, onSaved, template, children }: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const allowed = useAiAllowed();
  const { dispatch } = useNavigation();
  const margins = usePageMargins();
  const [announcer, announce] = useAnnouncer();
  const following = useFollowing(saved);
  const open = useThread(threadId, saved, onSaved);
  const { messages } = open;
  const thread = open.data?.thread;

  function readOut({ thread: { stepIndex, summary }, messages: [, reply] }: News): void {
    announce([reply?.text, summary ?? template?.steps[stepIndex]?.question].filter(Boolean).join(' '));
  }
  const talk = useTalk({ threadId, sessionTemplateId: template?.id }, open, readOut);
  const { problem } = talk;

  const banner = <Notice text="This is an AI, not a person. It is not therapy, and it can be wrong." />;
  // With the keyboard open there is room for only one of the two.
  const top = template ? <SessionProgress template={template} stepIndex={thread?.stepIndex ?? 0} /> : banner;
  const ended = open.gone || (thread && thread.status !== 'active');
  const composer = allowed && (!ended || talk.draft !== '') && (
    <Composer
      talk={{ ...talk, send: () => (following.resume(), talk.send()) }}
      label={template ? 'Your answer' : 'Your message'}
      problem={messages.some(({ id }) => id === problem?.messageId) ? undefined : problem?.text}
      limited={!template || messages.length === 0}
      autoFocus={!saved && !template}
    />
  );
  // Very large text leaves no room for anything to stay in place.
  const pinned = textScale < 1.5;

  return (
    <Frame>
      {pinned && <View style={[margins, { paddingVertical: 8 }]}>{top}</View>}
      <ScrollView
        {...following.scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[margins, { gap: 12, paddingTop: 12, paddingBottom: 20 }]}
      >
        {!pinned && top}
        {children}
        {template && banner}
        {open.showEarlier && <Button label="Show earlier messages" onPress={open.showEarlier} />}
        {saved && <Loaded from={open}>{() => null}</Loaded>}
        <Transcript
          messages={messages}
          talk={talk}
          stepHeading={
            template && ((stepIndex) => <StepQuestion template={template} stepIndex={stepIndex} />)
          }
          onHelpShown={following.holdAt}
        />
        {template && (!talk.live || talk.sending) && (thread || !saved) && (
          <CurrentStep
            threadId={threadId}
            template={template}
            open={open}
            answering={talk.sending}
            onSkipped={readOut}
          />
        )}
        {open.gone && (
          <Button label="Start a conversation" onPress={() => dispatch(StackActions.replace('Chats'))} />
        )}
        <AiGate>{!pinned && composer}</AiGate>
      </ScrollView>
      {pinned && composer && (
        <View style={[margins, { paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line }]}>
          {composer}
        </View>
      )}
      {announcer}
    </Frame>
  );
}
