import { MOODS } from '@grief/shared/records/writing';
import type { ReactNode } from 'react';
import { useToday } from '../../data/locale';
import { useRecords } from '../../data/records/hooks';
import { useJournalAhead } from '../../data/use-journal-ahead';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export function CheckInCard(): ReactNode {
  const today = useToday();
  const checkIns = useRecords('checkIn');
  useJournalAhead(checkIns !== undefined);
  if (!checkIns) return null;
  const saved = checkIns.find(({ data }) => data.date === today)?.data;
  const eyebrow = (
    <Text variant="small" color="textSoft">
      Today's check-in
    </Text>
  );

  return saved ? (
    <Card style={{ paddingVertical: 16, flexGrow: 1, justifyContent: 'center' }}>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Stack gap={4} style={{ flexShrink: 1 }}>
          {eyebrow}
          <Text variant="label">{MOODS[saved.mood]}</Text>
        </Stack>
        <Button
          kind="quiet"
          label="Change"
          spokenLabel="Change today's check-in"
          to={{ screen: 'CheckIn' }}
        />
      </Inline>
    </Card>
  ) : (
    <Card tone="primary" style={{ gap: 16, flexGrow: 1, justifyContent: 'space-between' }}>
      <Stack gap={4}>
        {eyebrow}
        <Text variant="heading" level={2}>
          How is today, so far?
        </Text>
      </Stack>
      <Button kind="main" label="Check in" to={{ screen: 'CheckIn' }} />
    </Card>
  );
}
