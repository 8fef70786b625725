import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAiAllowed } from '../../data/ai';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ThreadList, useThreads } from './thread-list';

export function ChatHistoryScreen(): ReactNode {
  const list = useThreads('free');
  const start = useAiAllowed() && (
    <Button kind="main" icon={Plus} label="Start a conversation" to={{ screen: 'Chats' }} />
  );
  return (
    <Screen title="Earlier conversations">
      <Loaded from={list}>
        {({ threads }) =>
          threads.length === 0 ? (
            <EmptyState
              icon={MessageCircle}
              title="Your conversations are kept here"
              text="When you talk something through with the AI, you can come back to read it, carry on, or delete it."
            >
              {start}
            </EmptyState>
          ) : (
            <>
              {start}
              <ThreadList list={list} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
