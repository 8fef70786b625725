import { type ReactNode } from 'react';
import { AiGate, useAiAllowed } from '../../data/ai';
import { useServerData } from '../../data/use-server-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen, Title } from '../../ui/screen';
import { Conversation } from './conversation';
import { useThreadPlace } from './use-thread-place';

export function GuidedSessionScreen({
  route: { params },
  navigation,
}: ScreenProps<'GuidedSession'>): ReactNode {
  const [key, place] = useThreadPlace(params.id, navigation.setParams);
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
    <Conversation key={key} {...place} template={template}>
      <Title eyebrow="Guided session" title={template.title} />
    </Conversation>
  );
}
