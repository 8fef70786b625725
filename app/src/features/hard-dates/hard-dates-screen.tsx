import { formatDay } from '@grief/shared/dates';
import type { HardDateChoices } from '@grief/shared/records/hard-date';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { PlainError } from '../../data/api';
import { useHardDates } from '../../data/hard-dates';
import { useRecords } from '../../data/records/hooks';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Text } from '../../ui/text';

export function HardDatesScreen(): ReactNode {
  const { reminders } = useDevice();
  const dates = useHardDates();
  const added = useRecords('hardDate');
  const choose = useAction(async (change: Partial<HardDateChoices>) => {
    await dates?.choose(change);
    if (change.on && reminders && !(await reminders.allow())) {
      throw new PlainError(
        "These will show on Home. For a reminder as well, allow notifications in your phone's settings.",
      );
    }
  });
  if (!dates) return <LoadingScreen />;

  const { on, leftOut, occasions } = dates;
  if (occasions.length === 0) {
    return (
      <Screen title="Hard dates">
        <EmptyState
          icon={CalendarHeart}
          tone="memory"
          title="Some days weigh more"
          text="A birthday, an anniversary, a due date. Add the ones that you would rather see coming. We can mention them a few days ahead, but only if you ask."
        >
          <Button kind="main" icon={Plus} label="Add a date" to={{ screen: 'HardDate' }} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Hard dates" intro="Some days weigh more, and it can help to see them coming.">
      <Card tone="primary">
        <Text>
          {on
            ? `Home and your care plan will mention these a few days ahead.${reminders ? ' Your phone will remind you too, without any names.' : ''}`
            : 'We will not bring any of these up unless you ask us to.'}
        </Text>
        <Button
          kind={on ? 'outline' : 'main'}
          label={on ? 'Pause these' : 'Tell me a few days ahead'}
          onPress={() => choose.run({ on: !on })}
        />
        <Notice text={choose.error} />
      </Card>
      <Section title="Your dates" hint="Untick any that you would rather not hear about.">
        {occasions.map(({ key, title, day }) => (
          <Checkbox
            key={key}
            serif
            label={title}
            hint={day ? formatDay(day) : 'This day has passed'}
            value={!leftOut.includes(key)}
            onChange={(wanted) =>
              choose.run({ leftOut: wanted ? leftOut.filter((other) => other !== key) : [...leftOut, key] })
            }
          >
            {added?.some(({ id }) => id === key) && (
              <Button
                kind="quiet"
                label="Change"
                spokenLabel={`Change ${title}`}
                to={{ screen: 'HardDate', params: { id: key } }}
              />
            )}
          </Checkbox>
        ))}
        <Button icon={Plus} label="Add a date" to={{ screen: 'HardDate' }} />
      </Section>
    </Screen>
  );
}
