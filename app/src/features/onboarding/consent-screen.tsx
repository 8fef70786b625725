import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useSession } from '../../data/app-services';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAnswers } from './answers';

const PROMISES = [
  {
    icon: NotebookPen,
    text: 'We keep what you write, your moods and your chats on our own server. They can say a lot about your health.',
  },
  {
    icon: Lock,
    text: 'Your family sees only what you choose to share. Nothing is sold, or sent to an AI company.',
  },
  { icon: Undo, text: 'You can take a copy of everything, or delete it all, whenever you like.' },
];

export function ConsentScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const session = useSession();
  const [, answer] = useAnswers();

  function agree(): void {
    answer({ consent: true });
    navigation.navigate('OnboardingQuestion', { step: '1' });
  }

  return (
    <Screen eyebrow="Before we begin" title="May we keep what you write here?">
      <Card style={{ gap: 20 }}>
        {PROMISES.map(({ icon, text }) => (
          <Inline key={text} gap={16} style={{ alignItems: 'flex-start' }}>
            <IconBadge glyph={icon} />
            <Text style={{ flexGrow: 1, flexBasis: 200 }}>{text}</Text>
          </Inline>
        ))}
        <Button kind="quiet" label="Read about your privacy" to={{ screen: 'Privacy' }} />
      </Card>
      <Stack>
        <Button kind="main" label="Yes, I agree" onPress={agree} />
        <Button label="No, sign me out" onPress={session.end} />
        <Text variant="small" color="textSoft">
          If you say no, we keep nothing. You can still use “Get help now”.
        </Text>
      </Stack>
    </Screen>
  );
}
