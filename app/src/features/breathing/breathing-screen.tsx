import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { IconBadge } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Exercise } from './exercise';
import { PATTERNS, type Plan } from './patterns';
import { useSessionRecord } from './use-session-record';

const PATTERN_OPTIONS = (['paced', 'box', '478'] as const).map((value) => {
  const { label, hint } = PATTERNS[value];
  return { value, label, hint };
});
const LENGTH_OPTIONS = ([1, 3, 5] as const).map((value) => ({ value, label: `${value} min` }));

const ENDINGS = {
  completed: {
    title: 'The exercise has finished',
    text: 'Let your breath find its own pace. Stay as long as you like.',
  },
  stopped: {
    title: 'You have stopped the exercise',
    text: 'A few breaths can be enough. This is here whenever you want it.',
  },
};

type Part = 'choosing' | 'breathing' | keyof typeof ENDINGS;

export function BreathingScreen({ navigation }: ScreenProps<'Breathing'>): ReactNode {
  const { onScreenChange } = useDevice();
  const [plan, setPlan] = useState<Plan>({ pattern: 'paced', minutes: 1 });
  const [part, setPart] = useState<Part>('choosing');
  const record = useSessionRecord();

  // To the user each part is a screen: it takes the focus, and its key starts it scrolled to the top.
  function show(next: Part): void {
    setPart(next);
    onScreenChange?.();
  }
  function start(): void {
    record.begin(plan);
    show('breathing');
  }
  function end(completed: boolean): void {
    const ending = completed ? 'completed' : 'stopped';
    if (completed) record.complete();
    AccessibilityInfo.announceForAccessibility(ENDINGS[ending].title);
    show(ending);
  }

  if (part === 'choosing') {
    return (
      <Screen key={part} title="Breathe" intro="Something slow to follow. You can stop at any point.">
        <Choice
          label="Pattern"
          options={PATTERN_OPTIONS}
          value={plan.pattern}
          onChange={(pattern) => setPlan({ ...plan, pattern })}
        />
        <Choice
          chips
          label="How long"
          options={LENGTH_OPTIONS}
          value={plan.minutes}
          onChange={(minutes) => setPlan({ ...plan, minutes })}
        />
        <Stack>
          <Button kind="main" label="Start" onPress={start} />
          <Text variant="small" color="textSoft">
            If you feel dizzy or more anxious, stop and breathe as usual. If you are pregnant or have a heart
            or lung condition, choose the pattern with no holding.
          </Text>
        </Stack>
      </Screen>
    );
  }
  if (part === 'breathing') {
    return (
      <Screen key={part} title={PATTERNS[plan.pattern].label}>
        <Exercise plan={plan} onEnd={end} />
      </Screen>
    );
  }
  return (
    <Screen key={part} title={ENDINGS[part].title}>
      <Card style={{ gap: 16, paddingVertical: 24 }}>
        <IconBadge glyph={Wind} size={56} />
        <Text variant="reading">{ENDINGS[part].text}</Text>
      </Card>
      <Notice text={record.failed && 'This session could not be saved, perhaps because storage is full.'} />
      <Stack>
        <Button kind="main" label="Done" onPress={navigation.goBack} />
        <Button label="Breathe again" onPress={() => show('choosing')} />
      </Stack>
    </Screen>
  );
}
