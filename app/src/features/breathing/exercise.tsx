import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { onForeground } from '../../data/foreground';
import { Button } from '../../ui/button';
import { clockTime } from '../../ui/clock-time';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Guide } from './guide';
import { stepsOf, type Plan } from './patterns';
import { useStopwatch } from './use-stopwatch';

/** A browser drops its wake lock whenever the tab is hidden, so each return asks for a new one. */
function KeepAwake(): null {
  const [returns, setReturns] = useState(0);
  useEffect(() => onForeground(() => setReturns((count) => count + 1)), []);
  useKeepAwake(useId() + returns, { suppressDeactivateWarnings: true });
  return null;
}

export function Exercise({ plan, onEnd }: { plan: Plan; onEnd: (completed: boolean) => void }): ReactNode {
  const navigation = useNavigation();
  const stopwatch = useStopwatch();
  const { running, seconds, pause, resume } = stopwatch;
  const step = stepsOf(plan).find(({ endsAt }) => seconds < endsAt);

  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);
  useEffect(() => {
    if (!step) onEnd(true);
  }, [step, onEnd]);
  if (!step) return null;

  return (
    <>
      {running && <KeepAwake />}
      <Stack gap={4}>
        <Guide step={step} stopwatch={stopwatch} />
        <Text role="timer" color="textSoft" style={{ textAlign: 'center', fontVariant: ['tabular-nums'] }}>
          {clockTime(plan.minutes * 60 - seconds)} left
        </Text>
      </Stack>
      <Inline style={{ alignItems: 'stretch' }}>
        <Button
          kind="main"
          icon={running ? Pause : Play}
          label={running ? 'Pause' : 'Continue'}
          onPress={running ? pause : resume}
          style={{ flexGrow: 2, minWidth: 160 }}
        />
        <Button label="Stop" onPress={() => onEnd(false)} style={{ flexGrow: 1 }} />
      </Inline>
    </>
  );
}
