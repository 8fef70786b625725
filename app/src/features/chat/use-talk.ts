import {
  MessageText,
  type ChatMessage,
  type Conversation,
  type NewMessage,
  type ThreadRef,
} from '@grief/shared/contract/chat';
import { highestRisk, showsCard, type Risk } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import { riskInThread } from '@grief/shared/crisis/thread';
import { newId } from '@grief/shared/ids';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAiUsage } from '../../data/ai';
import { checked, messageOf, PlainError, refusalOf } from '../../data/api';
import { useApi } from '../../data/app-services';
import { forgetKeptIf, useKept } from '../../data/use-kept';
import { useProfile, useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { useReplies, type LiveReply } from './use-replies';
import type { OpenThread } from './use-thread';

type Outgoing = Pick<NewMessage, 'threadId' | 'messageId' | 'text'>;

/** The ids are kept from a try whose answer may have been lost, so that the next is a resend. */
type Draft = Partial<Outgoing> & { text: string };

export interface Talk {
  draft: string;
  type(text: string): void;
  send(): void;
  /** The words stay in the field until the server has stored them. */
  sending: boolean;
  /** What the device's own rules made of words that the server has not stored. */
  unsentRisk: Risk;
  /** The card has shown in this thread, so nothing here is sold or counted down. */
  helpShown: boolean;
  resend(message: ChatMessage): void;
  live: LiveReply | undefined;
  stop(): void;
  problem: { messageId: string; text: string } | undefined;
}

function explain(error: unknown, online: boolean): string {
  if (refusalOf(error) === 'PAYMENT_REQUIRED') return `${messageOf(error, online)} We've kept this one.`;
  const known = refusalOf(error) || error instanceof PlainError;
  const what = known ? messageOf(error, online) : online ? "That didn't send." : "You're offline.";
  return `${what} Your words are still here.`;
}

export function useTalk(ref: ThreadRef, thread: OpenThread, onReply: (done: Conversation) => void): Talk {
  const api = useApi();
  const { network, toast } = useDevice();
  const navigation = useNavigation();
  const usage = useAiUsage();
  const { live, ask, stop } = useReplies(thread.merge);
  const { database } = useUserData();
  // A thread that was never saved cannot be returned to, so its words wait in the next new one.
  const firstKey = `chat/${ref.sessionTemplateId ?? 'new'}`;
  const [firstDraft, keepFirst] = useKept<Draft>(firstKey);
  // Sending them again opens the thread that they were meant for, so whatever is typed meanwhile belongs there.
  const threadKey = `chat/${(!thread.saved && firstDraft?.threadId) || ref.threadId}`;
  const [threadDraft, keepInThread] = useKept<Draft>(threadKey);
  const [draft, keep] = thread.saved ? [threadDraft, keepInThread] : [firstDraft, keepFirst];
  const [sending, setSending] = useState(false);
  const [unsentRisk, setUnsentRisk] = useState<Risk>('none');
  const [problem, setProblem] = useState<Talk['problem']>();
  const typed = useRef('');
  const preloaded = useRef(false);
  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => void (closed.current = true);
  }, []);
  const { premium } = useProfile();
  useEffect(() => setProblem(undefined), [premium]);

  const helpShown = [unsentRisk, ...thread.messages.map(({ risk }) => risk)].some(showsCard);
  // A long message takes a while to screen. By the time it is answered, the card may be up or the user elsewhere.
  const helpShownNow = useRef(helpShown);
  useEffect(() => void (helpShownNow.current = helpShown), [helpShown]);
  const maySell = (): boolean => navigation.isFocused() && !helpShownNow.current;

  function bringHelp({ messages }: Conversation): void {
    if (navigation.isFocused() || !messages.some(({ risk }) => showsCard(risk))) return;
    navigation.navigate('Help');
    toast('Because of what you wrote, here are people who can help now.');
  }

  async function deliver(
    { threadId, messageId, text }: Outgoing,
    risk: Risk,
    onAccepted?: () => void,
  ): Promise<void> {
    setProblem(undefined);
    try {
      const done = await ask({ ...ref, threadId, messageId, text: checked(MessageText, text) }, onAccepted);
      if (done) onReply(done);
      if (done && !showsCard(risk)) bringHelp(done);
    } catch (error) {
      setSending(false);
      setProblem({ messageId, text: explain(error, network.isOnline()) });
      if (refusalOf(error) === 'PAYMENT_REQUIRED' && maySell() && !showsCard(risk)) {
        navigation.navigate('Paywall', (error as { data: { reason: 'messages' | 'session' } }).data);
      }
    }
    preloaded.current = false;
    void usage.mutate();
  }

  function type(text: string): void {
    typed.current = text;
    keep(text ? { text } : undefined);
    if (preloaded.current || live) return;
    preloaded.current = true;
    api.chat.preload(ref).catch(() => undefined);
  }

  function send(): void {
    if (!draft?.text.trim()) return;
    const { text, messageId = newId(), threadId = ref.threadId } = draft;
    const earlier = thread.messages.flatMap(({ role, risk }) => (role === 'user' ? risk : []));
    const risk = riskInThread(
      text,
      screenText(text),
      unsentRisk === 'unclear' && !draft.messageId ? [...earlier, unsentRisk] : earlier,
    );
    // A stalled connection must not delay the card, nor calmer words take it away.
    setUnsentRisk(highestRisk([unsentRisk, risk]));
    if (sending) return;
    setSending(true);
    typed.current = text;
    keep({ threadId, messageId, text });
    void deliver({ threadId, messageId, text }, risk, () => {
      if (closed.current)
        return forgetKeptIf<Draft>(
          database,
          thread.saved ? threadKey : firstKey,
          (kept) => kept.text === text,
        );
      const typedSince = typed.current.replace(text, '').trimStart();
      keep(undefined);
      if (typedSince) keepInThread({ text: typedSince });
      setUnsentRisk((shown) => (shown !== risk && showsCard(shown) ? shown : 'none'));
      setSending(false);
    });
  }

  const resend: Talk['resend'] = ({ id, text, risk }) =>
    void (sending || deliver({ ...ref, messageId: id, text }, risk));
  return {
    draft: draft?.text ?? '',
    type,
    send,
    sending,
    unsentRisk,
    helpShown,
    resend,
    live,
    stop,
    problem,
  };
}
