import type { AiProgress, Conversation, NewMessage } from '@grief/shared/contract/chat';
import { useRef, useState } from 'react';
import { followAi } from '../../data/ai';
import type { Api } from '../../data/api';
import { useApi } from '../../data/app-services';

/** A reply that is on its way. */
export interface LiveReply {
  messageId: string;
  text: string;
  progress: AiProgress;
}

interface Replies {
  live: LiveReply | undefined;
  /** Stops any reply that is still coming, and asks for another. Gives nothing if the user stops it. */
  ask(message: NewMessage, onAccepted?: () => void): Promise<Conversation | undefined>;
  stop(): void;
}

/** After a stream is cut, the server takes a moment to store what there was of the reply. */
async function settled(api: Api, { threadId, messageId }: NewMessage): Promise<Conversation> {
  for (let tries = 1; ; tries++) {
    const now = await api.chat.get({ threadId }, { signal: AbortSignal.timeout(5000) });
    if (tries === 5 || now.messages.find(({ id }) => id === messageId)?.status !== 'sending') return now;
    await new Promise((resume) => setTimeout(resume, 200 * tries));
  }
}

/** Leaving the screen does not stop a reply: it is there on coming back. */
export function useReplies(merge: (news: Conversation) => void): Replies {
  const api = useApi();
  const [live, setLive] = useState<LiveReply>();
  const latest = useRef<{ stop(): void; over: Promise<unknown> }>(undefined);

  const ask: Replies['ask'] = (message, onAccepted) => {
    const previous = latest.current;
    const connection = new AbortController();
    let stopped = false;

    async function follow(): Promise<Conversation | undefined> {
      previous?.stop();
      await previous?.over;
      let reply: LiveReply = { messageId: message.messageId, text: '', progress: { type: 'writing' } };
      let accepted = false;
      let done: Conversation | undefined;
      setLive(reply);
      try {
        await followAi(
          connection,
          (options) => api.chat.send(message, options),
          (event) => {
            if (event.type === 'text') setLive((reply = { ...reply, text: reply.text + event.text }));
            else if ('thread' in event) merge(event);
            else setLive((reply = { ...reply, progress: event }));
            if (event.type === 'done') done = event;
            if (accepted || event.type === 'reading') return;
            onAccepted?.();
            accepted = true;
          },
        );
        if (!done) throw new Error('The stream ended early');
      } catch (error) {
        if (accepted) await settled(api, message).then(merge, () => undefined);
        if (!stopped) throw error;
      } finally {
        setLive(undefined);
      }
      return done;
    }

    const outcome = follow();
    latest.current = {
      over: outcome.catch(() => undefined),
      stop() {
        stopped = true;
        connection.abort();
      },
    };
    return outcome;
  };
  return { live, ask, stop: () => latest.current?.stop() };
}
