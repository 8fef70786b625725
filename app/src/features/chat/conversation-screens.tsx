import { newId } from '@grief/shared/ids';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { AiGate, useAiAllowed } from '../../data/ai';
import { useServerData } from '../../data/use-server-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen, Title } from '../../ui/screen';
import { Conversation, type ThreadPlace } from './conversation';

/** A new thread's id goes into the address once it is saved, so that reloading finds it. */
function useThreadPlace(id: string | undefined, setParams: (params: { id: string }) => void): ThreadPlace {
  const [freshId] = useState(newId);
  const threadId = id ?? freshId;
  return {
    threadId,
    saved: Boolean(id),
    onSaved: () => setParams({ id: threadId }),
  };
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chats'>): ReactNode {
  const place = useThreadPlace(route.params?.id, navigation.setParams);
  const title = 'Talk it through';
  const history = (
    <Button kind="quiet" icon={MessagesSquare} label="Earlier conversations" to={{ screen: 'ChatHistory' }} />
  );
  if (!useAiAllowed() && !place.saved) {
    return (
      <Screen title={title}>
        <AiGate />
        {history}
      </Screen>
    );
  }
  return (
    <Conversation key={place.threadId} {...place}>
      <Title
        title={title}
        intro="Say whatever is on your mind. It doesn't need to be tidy, and your family can't see it."
      />
      {history}
    </Conversation>
  );
}

export function GuidedSessionScreen({
  route: { params },
  navigation,
}: ScreenProps<'GuidedSession'>): ReactNode {
  const place = useThreadPlace(params.id, navigation.setParams);
  const templates = useServerData('ai/sessions', (api) => api.chat.templates());
  const template = templates.data?.find(({ id }) => id === params.templateId);
  if ((!useAiAllowed() && !place.saved) || !template) {
    return (
      <Screen title="Guided session">
        <AiGate>
          <Loaded from={templates}>
            {() => (
              <Notice text="That guided session is not available.">
                <Button label="See all guided sessions" to={{ screen: 'GuidedSessions' }} />
              </Notice>
            )}
          </Loaded>
        </AiGate>
      </Screen>
    );
  }
  return (
    <Conversation key={place.threadId} {...place} template={template}>
      <Title eyebrow="Guided session" title={template.title} />
    </Conversation>
  );
}
