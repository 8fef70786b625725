import { SpaceFields, usualTitle } from '@grief/shared/contract/spaces';
import { PersonForm } from '@grief/shared/records/person';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { FormDateField } from '../../data/form-date-field';
import { useToday } from '../../data/locale';
import { blankPerson } from '../../data/people';
import { PortraitField } from '../../data/portrait-field';
import { RecentDayField } from '../../data/recent-day-field';
import { usePhotosSent } from '../../data/uploads/photos';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { useLeaveGuard } from '../../ui/use-leave-guard';

const Form = PersonForm.safeExtend({ title: SpaceFields.shape.title });

interface Props {
  from: SpaceFields;
  /** Once the space exists. */
  spaceId?: string;
  action: string;
  /** Gives the way out of the screen. */
  onSave(fields: SpaceFields): Promise<() => void>;
}

export function SpaceForm({ from, spaceId, action, onSave }: Props): ReactNode {
  const today = useToday();
  const [openingPhoto, setOpeningPhoto] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(Form),
    defaultValues: { ...blankPerson(), ...from },
  });
  const name = useWatch({ control, name: 'name' }).trim();
  const leave = useLeaveGuard(formState.isDirty || openingPhoto);
  const photosSent = usePhotosSent([useWatch({ control, name: 'photoId' })]);
  const save = useAction(async () => {
    if (!(await photosSent())) return;
    await handleSubmit(async (fields) => leave(await onSave(SpaceFields.parse(fields))))();
  });

  return (
    <>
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
