import type { ChatMessage, Conversation } from '@grief/shared/contract/chat';
import { useRef } from 'react';
import { useSWRConfig } from 'swr';
import { useServerData, type ServerData } from '../../data/use-server-data';

const PAGE = 100;
const keyOf = (threadId: string): string => `ai/threads/${threadId}`;

export interface OpenThread extends ServerData<Conversation> {
  saved: boolean;
  messages: ChatMessage[];
  /** Takes in news from the server. */
  merge(news: Conversation): void;
  showEarlier: (() => void) | undefined;
}

/** A thread that may not exist yet. `onSaved` is called when it first does. */
export function useThread(threadId: string, saved: boolean, onSaved: (id: string) => void): OpenThread {
  const { mutate } = useSWRConfig();
  const from = useRef<number>(undefined);
  const stored = useServerData(saved ? keyOf(threadId) : null, (api) =>
    api.chat.get({ threadId, from: from.current }),
  );
  const messages = stored.data?.messages ?? [];
  const first = messages[0]?.position ?? 0;

  function merge(news: Conversation): void {
    function withNews(known = stored.data): Conversation {
      const all = new Map(
        [...(known?.messages ?? []), ...news.messages].map((each) => [each.position, each]),
      );
      return { thread: news.thread, messages: [...all.values()].sort((a, b) => a.position - b.position) };
    }
    void mutate<Conversation>(keyOf(news.thread.id), withNews, { revalidate: false });
    void mutate(`ai/${news.thread.kind}-threads`);
    if (!saved) onSaved(news.thread.id);
  }

  function showEarlier(): void {
    from.current = first - PAGE;
    void stored.mutate();
  }
  return { ...stored, saved, messages, merge, showEarlier: first > 0 ? showEarlier : undefined };
}
