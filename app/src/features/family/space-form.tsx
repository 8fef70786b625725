import { SpaceFields, usualTitle } from '@grief/shared/contract/spaces';
import { PersonForm } from '@grief/shared/records/person';
import { Id } from '@grief/shared/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { FormDateField } from '../../data/form-date-field';
import { useToday } from '../../data/locale';
import { blankPerson, lifeInWords } from '../../data/people';
import { PortraitField } from '../../data/portrait-field';
import { RecentDayField } from '../../data/recent-day-field';
import { useSpaces } from '../../data/spaces';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { usePhotosSent } from '../../data/uploads/photos';
import { useAction } from '../../data/use-action';
import { useKeptForm } from '../../data/use-kept-form';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';

const Form = PersonForm.safeExtend({ title: SpaceFields.shape.title, personId: Id.nullable() });

/** A space's details, and the user's own Person that they were copied from. */
export type SpaceDraft = SpaceFields & { personId: string | null };

interface Props {
  from: SpaceDraft;
  /** Those whom a new space could be for. Choosing one fills the form with their details. */
  people?: { label: string; draft: SpaceDraft }[];
  /** Once the space exists. */
  spaceId?: string;
  action: string;
  /** Gives the way out of the screen. */
  onSave(all: SpaceDraft & { id: string }, changed: Partial<SpaceFields>): Promise<() => void>;
}

export function SpaceForm({ from, people = [], spaceId, action, onSave }: Props): ReactNode {
  const today = useToday();
  const [openingPhoto, setOpeningPhoto] = useState(false);
  const [blank] = useState(blankPerson);
  const { data: spaces = [] } = useSpaces();
  const form = useKeptForm(`spaces/${spaceId ?? 'new'}/details`, {
    saved: { ...blank, ...from },
    joins: spaceId ? undefined : spaces,
    resolver: zodResolver(Form),
    awaiting: openingPhoto,
  });
  const { control } = form;
  const personId = useWatch({ control, name: 'personId' });
  const name = useWatch({ control, name: 'name' }).trim();
  const photosSent = usePhotosSent([useWatch({ control, name: 'photoId' })]);
  const save = useAction(async () => {
    if (!(await photosSent())) return;
    await form.handleSubmit(async ({ personId, ...values }) => {
      const fields = SpaceFields.parse(values);
      const id = spaceId ?? form.newId;
      await form.leave(await onSave({ ...fields, id, personId }, form.onlyChanged(fields)));
    })();
  });

  function choose(id: string | null): void {
    const chosen = people.find(({ draft }) => draft.personId === id);
    if (!chosen || id === personId) return;
    for (const [field, value] of Object.entries(chosen.draft))
      form.setValue(field as keyof SpaceDraft, value);
  }

  return (
    <>
      <UnsavedNotice form={form} saved={{ ...lifeInWords(from), title: ['The title', from.title] }} />
      {people.length > 1 && (
        <Choice
          weighty
          chips
          label="Who is it for?"
          options={people.map(({ label, draft }) => ({
            value: draft.personId,
            label,
            serif: draft.personId !== null,
          }))}
          value={personId}
          onChange={choose}
        />
      )}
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
        render={({ field: { value, onChange } }) => (
          <PortraitField
            name={name}
            value={value}
            onChange={onChange}
            spaceId={spaceId}
            onOpening={setOpeningPhoto}
          />
        )}
      />
      <FormDateField control={control} name="birthDate" label="The day they were born" max={today} />
      <Controller
        control={control}
        name="deathDate"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <RecentDayField
            label="The day they died"
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <FormField
        control={control}
        name="title"
        serif
        label="A title for the space"
        hint={`Leave this empty to call it “${usualTitle(name)}”.`}
        autoComplete="off"
      />
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label={action} busy={save.busy || openingPhoto} onPress={save.run} />
    </>
  );
}
