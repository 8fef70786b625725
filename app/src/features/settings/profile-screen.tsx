import { FOCUS_AREAS, ProfileFields } from '@grief/shared/contract/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useRegion } from '../../data/region';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useAction } from '../../data/use-action';
import { useKeptForm } from '../../data/use-kept-form';
import { useProfile } from '../../data/user-data';
import { Button } from '../../ui/button';
import { MultiChoice, optionsOf } from '../../ui/choice';
import { Labelled } from '../../ui/field';
import { FormField } from '../../ui/form-field';
import { countryOf, CountryPicker } from '../../ui/helplines';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSaveProfile } from './save-profile';

const AboutYou = ProfileFields.pick({ displayName: true, focus: true, region: true });

export function ProfileScreen(): ReactNode {
  const saveProfile = useSaveProfile();
  const [region, setDeviceRegion] = useRegion();
  const { displayName, focus } = useProfile();
  const form = useKeptForm('profile', {
    saved: { displayName, focus, region },
    resolver: zodResolver(AboutYou),
  });
  const { control } = form;

  const save = useAction(async (changes: Partial<ProfileFields>) => {
    await saveProfile(changes);
    if (changes.region) setDeviceRegion(undefined);
    await form.leave();
  });

  return (
    <Screen title="About you">
      <UnsavedNotice
        form={form}
        saved={{
          displayName: ['Your name', displayName],
          focus: ['What you would like help with', focus.map((area) => FOCUS_AREAS[area]).join(', ')],
          region: ['Your country', countryOf(region)?.name ?? 'Somewhere else'],
        }}
      />
      <FormField
        control={control}
        name="displayName"
        serif
        label="Your name"
        hint="Your family sees it beside what you share."
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <Controller
        control={control}
        name="focus"
        render={({ field: { value, onChange } }) => (
          <MultiChoice
            label="What you would like help with"
            hint="It shapes your care plan, and what comes first on Home."
            options={optionsOf(FOCUS_AREAS)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Labelled label="Your country" hint="For helplines, practical steps and distances.">
        <Controller
          control={control}
          name="region"
          render={({ field }) => <CountryPicker nameOnly region={field.value} onChange={field.onChange} />}
        />
      </Labelled>
      <Notice tone="danger" text={save.error} />
      <Button
        kind="main"
        label="Save"
        busy={save.busy}
        onPress={form.handleSubmit((fields) => save.run(form.onlyChanged(fields)))}
      />
    </Screen>
  );
}
