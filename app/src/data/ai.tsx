import type { AiProgress, AiUsage } from '@grief/shared/contract/chat';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useServerData, type ServerData } from './use-server-data';
import { useProfile } from './user-data';

/** The server reports progress every few seconds, so this much silence means that the connection is dead. */
const SILENCE_MS = 30_000;

export function useAiUsage(): ServerData<AiUsage> {
  // The limit changes with the plan.
  return useServerData(`ai/usage/${useProfile().premium ? 'premium' : 'free'}`, (api) => api.chat.usage());
}

export function useAiAllowed(): boolean {
  const { adult, aiEnabled } = useProfile();
  return adult && aiEnabled;
}

/** Shows its children to someone who may use the AI, and to anyone else why not and what else there is. */
export function AiGate({ children }: { children?: ReactNode }): ReactNode {
  const { adult } = useProfile();
  if (useAiAllowed()) return children;
  return (
    <EmptyState
      icon={MessageCircleOff}
      title={adult ? 'AI features are turned off' : 'This is for people aged 18 or over'}
      text={
        adult
          ? 'You can turn them on again in Settings, whenever you like.'
          : 'You can still write in your journal, and there are people you can talk to.'
      }
    >
      {adult ? (
        <Button label="Open Settings" to={{ screen: 'Settings' }} />
      ) : (
        <Button label="Find someone to talk to" to={{ screen: 'Help' }} />
      )}
      <Button label="Write in your journal" to={{ screen: 'Journal' }} />
    </EmptyState>
  );
}

export function describeProgress(progress: AiProgress): string {
  if (progress.type === 'reading') return 'The AI is still reading. Your words are safe.';
  if (progress.type === 'writing') return 'The AI is writing…';
  const others = progress.ahead === 1 ? '1 person is' : `${progress.ahead} people are`;
  return `Waiting for your turn. ${others} ahead of you.`;
}

/** The events of a route that runs the model. Aborting `stop` ends it, and so does a long silence. */
export async function followAi<Event>(
  stop: AbortController,
  open: (options: { signal: AbortSignal }) => Promise<AsyncIterable<Event>>,
  hear: (event: Event) => void,
): Promise<void> {
  const watch = (): ReturnType<typeof setTimeout> => setTimeout(() => stop.abort(), SILENCE_MS);
  let timer = watch();
  try {
    for await (const event of await open({ signal: stop.signal })) {
      clearTimeout(timer);
      timer = watch();
      hear(event);
    }
  } finally {
    clearTimeout(timer);
  }
}
