import { PersonForm, RELATIONSHIPS, type Person } from '@grief/shared/records/person';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useToday } from '../../data/locale';
import { blankPerson, lifeInWords, nameOf, usePeople } from '../../data/people';
import { PortraitField } from '../../data/portrait-field';
import { RecentDayField } from '../../data/recent-day-field';
import type { Saved } from '../../data/records/shelf';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useQueue } from '../../data/uploads/hooks';
import { PHOTO_UPLOADS } from '../../data/uploads/photos';
import { useAction } from '../../data/use-action';
import { useKeptForm } from '../../data/use-kept-form';
import { useLastSeen } from '../../data/use-last-seen';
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

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const people = usePeople();
  if (!people) return <LoadingScreen />;
  const id = route.params?.id ?? 'new';
  return <Details key={id} id={id} people={people} />;
}

function Details({ id, people }: { id: string; people: Saved<'person'>[] }): ReactNode {
  const { DateField } = useDevice();
  const { records } = useUserData();
  const confirm = useConfirm();
  const today = useToday();
  const photos = useQueue(PHOTO_UPLOADS);
  const [blank] = useState(blankPerson);
  const saved = useLastSeen(people.find((each) => each.id === id));
  const data = saved?.data ?? blank;
  const [openingPhoto, setOpeningPhoto] = useState(false);
  const form = useKeptForm(`people/${id}`, {
    saved: data,
    joins: saved ? undefined : people,
    resolver: zodResolver(PersonForm),
    awaiting: openingPhoto,
  });
  const { control, handleSubmit, watch } = form;

  const save = useAction(async (person: Person | null) => {
    const [before, after] = [data.photoId, person?.photoId];
    // First, so that no saved Person can have a portrait that is never sent.
    if (after) await photos.release(after);
    await records.save('person', saved ?? { id: form.newId, revs: [] }, person);
    if (before && before !== after) await photos.discard(before);
    await form.leave();
  });

  async function remove(): Promise<void> {
    const title = `Remove ${data.name ? `${data.name}'s` : 'their'} details from the app?`;
    const text = 'Your letters will stay, and so will any tribute or family space.';
    if (await confirm({ title, text, action: 'Remove details', cancel: 'Keep them', danger: true }))
      await save.run(null);
  }

  return (
    <Screen title={saved ? nameOf(saved.data) : 'Add someone'} intro="Fill in only what you want to.">
      <UnsavedNotice
        form={form}
        saved={{
          ...lifeInWords(data),
          relationship: ['Who they were to you', data.relationship && RELATIONSHIPS[data.relationship]],
        }}
      />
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
