import { newId } from '@grief/shared/ids';
import { HardDate } from '@grief/shared/records/hard-date';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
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

export function HardDateScreen({ route }: ScreenProps<'HardDate'>): ReactNode {
  const dates = useRecords('hardDate');
  if (!dates) return <LoadingScreen />;
  const id = route.params?.id ?? 'new';
  return <Details key={id} keptAs={`hard-dates/${id}`} saved={dates.find((each) => each.id === id)} />;
}

function Details({ keptAs, saved }: { keptAs: string; saved: Saved<'hardDate'> | undefined }): ReactNode {
  const { DateField } = useDevice();
  const { records } = useUserData();
  const [blank] = useState(() => ({ id: newId(), revs: [], data: { label: '', date: '', yearly: true } }));
  const from = useLastSeen(saved) ?? blank;
  const form = useKeptForm(keptAs, { saved: from.data, resolver: zodResolver(HardDate) });
  const { control, handleSubmit, leave } = form;
  const save = useAction((date: HardDate | null) => records.save('hardDate', from, date).then(() => leave()));

  return (
    <Screen title={saved ? 'Change this date' : 'Add a date'}>
      <UnsavedNotice form={form} />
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
