import { addDays } from '@grief/shared/dates';
import type { ReactNode } from 'react';
import { useDevice } from '../device/context';
import type { DateFieldProps } from '../device/types';
import { Choice } from '../ui/choice';
import { Stack } from '../ui/layout';
import { useToday } from './locale';

/** A day that has already come, with Today and Yesterday a tap away. */
export function RecentDayField(props: DateFieldProps): ReactNode {
  const { DateField } = useDevice();
  const today = useToday();
  const options = [
    { value: today, label: 'Today' },
    { value: addDays(today, -1), label: 'Yesterday' },
  ];
  return (
    <Stack>
      <DateField {...props} max={today} />
      <Choice
        weighty
        chips
        labelHidden
        label="Recent days"
        options={options}
        value={props.value}
        onChange={props.onChange}
      />
    </Stack>
  );
}
