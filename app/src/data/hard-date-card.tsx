import { daysBetween, formatDay } from '@grief/shared/dates';
import type { ReactNode } from 'react';
import { useDevice } from '../device/context';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Inline } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { DAYS_AHEAD, useHardDates } from './hard-dates';
import { useToday } from './locale';
import { useAction } from './use-action';

/** Prepares the user for a hard date that is near, if they have asked for that. Otherwise shows nothing. */
export function HardDateCard(): ReactNode {
  const { toast } = useDevice();
  const dates = useHardDates();
  const today = useToday();
  const pause = useAction(async () => {
    await dates?.choose({ on: false });
    toast('Paused. You can turn hard dates back on in Settings.');
  });
  const near = dates?.wanted.filter(({ day }) => daysBetween(today, day) <= DAYS_AHEAD) ?? [];
  if (near.length === 0) return null;

  const when = (day: string): string =>
    ['today', 'tomorrow'][daysBetween(today, day)] ?? `on ${formatDay(day, { weekday: 'long' })}`;
  return (
    <Card tone="memory" style={{ gap: 8, paddingBottom: 8 }}>
      {near.map(({ key, title, day }) => (
        <Text key={key} variant="name" level={2}>{`${title} is ${when(day)}`}</Text>
      ))}
      <Text>
        {near[0]?.day === today
          ? 'You can mark it, or let it pass quietly. Either is all right.'
          : 'The days before can be as hard as the day. It may help to decide who you would like near, and what you can leave undone.'}
      </Text>
      <Notice tone="danger" text={pause.error} />
      <Inline gap={0} style={{ columnGap: 24 }}>
        <Button
          kind="quiet"
          label="Ideas for the day"
          to={{ screen: 'Article', params: { id: 'anniversaries' } }}
        />
        <Button kind="quiet" label="Pause these" onPress={pause.run} />
      </Inline>
    </Card>
  );
}
