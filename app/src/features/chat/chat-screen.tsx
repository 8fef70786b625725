import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode } from 'react';
import { AiGate, useAiAllowed } from '../../data/ai';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Screen, Title } from '../../ui/screen';
import { Conversation } from './conversation';
import { useThreadPlace } from './use-thread-place';

export function ChatScreen({ route, navigation }: ScreenProps<'Chats'>): ReactNode {
  const [key, place] = useThreadPlace(route.params?.id, navigation.setParams);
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
    <Conversation key={key} {...place}>
      <Title
        title={title}
        intro="Say whatever is on your mind. It doesn't need to be tidy, and your family can't see it."
      />
      {history}
    </Conversation>
  );
}
