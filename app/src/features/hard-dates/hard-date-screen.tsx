import { formatDay } from '@grief/shared/dates';
import { HardDate } from '@grief/shared/records/hard-date';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useRecords } from '../../data/records/hooks';
import type { Saved } from '../../data/records/shelf';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useAction } from '../../data/use-action';
import { useKeptForm } from '../../data/use-kept-form';
import { useLastSeen } from '../../data/use-last-seen';
import { useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';

const BLANK: HardDate = { label: '', date: '', yearly: true };

export function HardDateScreen({ route }: ScreenProps<'HardDate'>): ReactNode {
  const dates = useRecords('hardDate');
  if (!dates) return <LoadingScreen />;
  const id = route.params?.id ?? 'new';
  return <Details key={id} id={id} dates={dates} />;
}

function Details({ id, dates }: { id: string; dates: Saved<'hardDate'>[] }): ReactNode {
  const { DateField } = useDevice();
  const { records } = useUserData();
  const saved = useLastSeen(dates.find((each) => each.id === id));
  const data = saved?.data ?? BLANK;
  const form = useKeptForm(`hard-dates/${id}`, {
    saved: data,
    joins: saved ? undefined : dates,
    resolver: zodResolver(HardDate),
  });
  const from = saved ?? { id: form.newId, revs: [] };
  const { control, handleSubmit, leave } = form;
  const save = useAction((date: HardDate | null) => records.save('hardDate', from, date).then(() => leave()));

  return (
    <Screen title={saved ? 'Change this date' : 'Add a date'}>
      <UnsavedNotice
        form={form}
        saved={{ label: ['The day', data.label], date: ['When it is', data.date && formatDay(data.date)] }}
      />
      <FormField
        control={control}
        name="label"
        serif
        label="What is the day?"
        hint="Such as “Our wedding day” or “The due date”."
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="When is it?"
            value={field.value || null}
            onChange={(day) => field.onChange(day ?? '')}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="yearly"
        render={({ field }) => <Checkbox label="Every year" value={field.value} onChange={field.onChange} />}
      />
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy} onPress={handleSubmit((date) => save.run(date))} />
      {saved && <Button kind="quietDanger" label="Remove this date" onPress={() => save.run(null)} />}
    </Screen>
  );
}
