import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { dayName } from '../../data/day-name';
import { MoodTag } from '../../data/mood';
import { RecordLabels } from '../../data/records/record-labels';
import type { Saved } from '../../data/records/shelf';
import { promptById } from '../../data/prompts';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { Notice, Tag } from '../../ui/notice';
import { Text } from '../../ui/text';

export function CheckInRow({ checkIn }: { checkIn: Saved<'checkIn'> }): ReactNode {
  const { date, mood, emotions, note, promptId } = checkIn.data;
  const { records } = useUserData();
  const confirm = useConfirm();
  const asked = `Delete the check-in for ${dayName(date)}`;
  const remove = useAction(async () => {
    if (await confirm({ title: `${asked}?`, action: 'Delete it', cancel: 'Keep it', danger: true }))
      await records.save('checkIn', checkIn, null);
  });

  return (
    <Card style={{ paddingTop: 8 }}>
      <Inline gap={4} style={{ justifyContent: 'space-between', marginBottom: -8 }}>
        <Text variant="label">{dayName(date)}</Text>
        <Button kind="quietDanger" label="Delete" spokenLabel={asked} onPress={remove.run} />
      </Inline>
      <Inline gap={8}>
        <MoodTag mood={mood} />
        {emotions.map((emotion, index) => (
          <Tag key={index} text={emotion} />
        ))}
        <RecordLabels record={checkIn} />
      </Inline>
      {note.trim() !== '' && (
        <Stack gap={4}>
          <Text variant="small" color="textSoft">
            {promptById(promptId)?.text}
          </Text>
          <Text variant="excerpt" selectable>
            {note}
          </Text>
        </Stack>
      )}
      <Notice tone="danger" text={remove.error} />
    </Card>
  );
}

export function NoCheckIns(): ReactNode {
  return (
    <EmptyState
      icon={Sun}
      title="A minute for how you are"
      text="A check-in asks how heavy or light the day feels. Each one is kept here, with any note you add."
    >
      <Button kind="main" label="Check in" to={{ screen: 'CheckIn' }} />
    </EmptyState>
  );
}
