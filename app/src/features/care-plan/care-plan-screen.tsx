import { addDays, formatDay } from '@grief/shared/dates';
import { newId } from '@grief/shared/ids';
import { CarePlanItem } from '@grief/shared/records/care-plan-item';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { checked } from '../../data/api';
import { destinationOf, suggestionOf, useCarePlan, type CarePlan, type Item } from '../../data/care-plan';
import { HardDateCard } from '../../data/hard-date-card';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Regenerate } from './regenerate';

const SIDES = {
  rest: 'Some rest',
  loss: 'Time for your grief',
  life: 'Everyday life',
  practical: 'Something practical',
};
const DAY_AND_MONTH = { day: 'numeric', month: 'long' } as const;

export function CarePlanScreen(): ReactNode {
  const plan = useCarePlan();
  if (!plan) return <LoadingScreen />;
  return (
    <Screen
      eyebrow={`${formatDay(plan.starts, DAY_AND_MONTH)} to ${formatDay(addDays(plan.starts, 6), DAY_AND_MONTH)}`}
      title="Your care plan"
      intro="A few small things for this week. Take any that help, and leave the rest."
    >
      <HardDateCard />
      <Stack>
        {plan.items.map((item) => (
          <PlanItem key={item.id} plan={plan} item={item} />
        ))}
      </Stack>
      <AddItem plan={plan} />
      <Stack gap={8}>
        <Regenerate plan={plan} />
        <Button
          kind="quiet"
          icon={CalendarHeart}
          label="Birthdays and other hard dates"
          to={{ screen: 'HardDates' }}
        />
      </Stack>
    </Screen>
  );
}

function PlanItem({ plan, item }: { plan: CarePlan; item: Item }): ReactNode {
  const { text, done, source } = item.data;
  const side = suggestionOf(item)?.side;
  const to = destinationOf(item);
  const save = useAction((data: CarePlanItem | null) => plan.change([[item, data]]));
  return (
    <>
      <Checkbox
        serif
        label={text}
        hint={side ? SIDES[side] : 'Your own'}
        value={done}
        onChange={(ticked) => save.run({ ...item.data, week: plan.week, done: ticked })}
      >
        {to && <Button kind="quiet" label="Open" spokenLabel={`Open: ${text}`} to={to} />}
        {source === 'manual' && (
          <Button
            kind="quietDanger"
            label="Remove"
            spokenLabel={`Remove: ${text}`}
            onPress={() => save.run(null)}
          />
        )}
      </Checkbox>
      <Notice tone="danger" text={save.error} />
    </>
  );
}

function AddItem({ plan }: { plan: CarePlan }): ReactNode {
  const [typed = '', keep] = useKept<string>('care-plan');
  const add = useAction(async () => {
    const order = Math.max(0, ...plan.items.map((item) => item.data.order + 1));
    const data = checked(CarePlanItem, {
      week: plan.week,
      order,
      text: typed,
      source: 'manual',
      suggestionId: null,
      done: false,
    });
    await plan.change([[{ id: newId(), revs: [], data }, data]]);
    keep(undefined);
  });
  return (
    <Stack>
      <Field
        serif
        label="Something of your own"
        value={typed}
        onChangeText={keep}
        onSubmitEditing={() => add.run()}
        error={add.error}
      />
      <Button icon={Plus} label="Add it" onPress={add.run} />
    </Stack>
  );
}
