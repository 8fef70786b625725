import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ReferralCount } from './referral-count';

const RESPONSES = {
  'If you write of wanting to die, or of hurting yourself':
    'Helplines for your country appear before anything else. You can keep writing.',
  'If it sounds close at hand, or you say it again':
    'The emergency number comes first, and we ask you to reach a person now.',
  "If we can't tell": 'We ask you plainly, with a way to helplines beside the question.',
  'If you are afraid for someone else': 'You see the same numbers, with words on how to help them.',
  'If you are talking about a death':
    'Nothing interrupts you. If it was a death by suicide, we offer a guide on that, once.',
};

export function ProtocolScreen(): ReactNode {
  return (
    <Screen
      title="How we respond to a crisis"
      intro="What this app does when someone may be at risk of suicide or self-harm, and what it cannot do."
    >
      <Card tone="help">
        <Text variant="name" level={2}>
          No person is watching
        </Text>
        <Text>
          The companion is an AI. It cannot call anyone, send help or tell your family. A helpline has people
          who will listen.
        </Text>
        <Button kind="help" label="See helplines" to={{ screen: 'Help' }} />
      </Card>

      <Section title="What is checked">
        <Text>
          Words that you send to the AI are checked by software, first on your device and then on our server.
          The note in a check-in is checked on your device only. Your journal and letters are not checked.
        </Text>
        <Text>
          The check on your device works offline. Helplines are always free, and appear even when you have
          used all of the day's messages.
        </Text>
      </Section>

      <Section title="What happens next">
        <Card style={{ gap: 20 }}>
          {Object.entries(RESPONSES).map(([when, response]) => (
            <Stack key={when} gap={4}>
              <Text variant="label" level={3}>
                {when}
              </Text>
              <Text color="textSoft">{response}</Text>
            </Stack>
          ))}
        </Card>
        <Text>
          Each sentence from the AI is checked before you see it, to hold back talk of methods or doses. Phone
          numbers come from a fixed list, never from the AI.
        </Text>
      </Section>

      <Section title="It can be wrong">
        <Text>
          The checks are made for English. They miss some people who are at risk, and sometimes show helplines
          to someone who is not. They are not a diagnosis, and no clinician has reviewed them. “Get help now”
          is at the top of every screen, whatever you have written.
        </Text>
        <Text>The AI features are for adults, and you can turn them off in Settings.</Text>
      </Section>

      <Section
        title="How often we have shown helplines"
        hint="The server keeps one number a year. It holds no names, words or dates."
      >
        <ReferralCount />
      </Section>
    </Screen>
  );
}
