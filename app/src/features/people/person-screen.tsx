import { newId } from '@grief/shared/ids';
import { PersonForm, RELATIONSHIPS, type Person } from '@grief/shared/records/person';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useToday } from '../../data/locale';
import { blankPerson, nameOf, usePeople } from '../../data/people';
import { PortraitField } from '../../data/portrait-field';
import { RecentDayField } from '../../data/recent-day-field';
import type { Saved } from '../../data/records/shelf';
import { useAction } from '../../data/use-action';
import { useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Choice, optionsOf } from '../../ui/choice';
import { useConfirm } from '../../ui/dialog';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { useLeaveGuard } from '../../ui/use-leave-guard';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const people = usePeople();
  if (!people) return <LoadingScreen />;
  const saved = people.find(({ id }) => id === route.params?.id);
  return <Details key={saved?.id} saved={saved} />;
}

function Details({ saved }: { saved: Saved<'person'> | undefined }): ReactNode {
  const { DateField } = useDevice();
  const { records } = useUserData();
  const confirm = useConfirm();
  const today = useToday();
  const [from] = useState(() => saved ?? { id: newId(), revs: [], data: blankPerson() });
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: zodResolver(PersonForm),
    defaultValues: from.data,
  });
  const [openingPhoto, setOpeningPhoto] = useState(false);
  const leave = useLeaveGuard(formState.isDirty || openingPhoto);

  const save = useAction(async (person: Person | null) => {
    await records.save('person', from, person);
    leave();
  });

  async function remove(): Promise<void> {
    const title = `Remove ${from.data.name ? `${from.data.name}'s` : 'their'} details from the app?`;
    const text = 'Your letters will stay, and so will any tribute or family space.';
    if (await confirm({ title, text, action: 'Remove details', cancel: 'Keep them', danger: true }))
      await save.run(null);
  }

  return (
    <Screen title={saved ? nameOf(saved.data) : 'Add someone'} intro="Fill in only what you want to.">
      <FormField
        control={control}
        name="name"
        serif
        label="Their name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PortraitField
            name={watch('name')}
            value={field.value}
            onChange={field.onChange}
            onOpening={setOpeningPhoto}
          />
        )}
      />
      <Controller
        control={control}
        name="relationship"
        render={({ field }) => (
          <Choice
            chips
            label="Who they were to you"
            options={optionsOf(RELATIONSHIPS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            label="The day they were born"
            max={today}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="deathDate"
        render={({ field, fieldState }) => (
          <RecentDayField
            label="The day they died"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Notice tone="danger" text={save.error} />
      <Button
        kind="main"
        label="Save"
        busy={save.busy || openingPhoto}
        onPress={handleSubmit((person) => save.run(person))}
      />
      {saved && <Button kind="quietDanger" label="Remove these details" onPress={remove} />}
    </Screen>
  );
}
