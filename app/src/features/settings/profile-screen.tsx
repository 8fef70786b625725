import { FOCUS_AREAS, ProfileFields } from '@grief/shared/contract/profile';
import { useState, type ReactNode } from 'react';
import { useRegion } from '../../data/region';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import { Button } from '../../ui/button';
import { MultiChoice, optionsOf } from '../../ui/choice';
import { Field, Labelled } from '../../ui/field';
import { CountryPicker } from '../../ui/helplines';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { useSaveProfile } from './save-profile';

export function ProfileScreen(): ReactNode {
  const saveProfile = useSaveProfile();
  const [deviceRegion, setDeviceRegion] = useRegion();
  // Only what was changed is sent, so a change made on another device stands.
  const [changes, setChanges] = useState<Partial<ProfileFields>>({});
  const { displayName, focus, region } = { ...useProfile(), region: deviceRegion, ...changes };
  const nameError = ProfileFields.shape.displayName.safeParse(displayName).error?.issues[0]?.message;
  const leave = useLeaveGuard(Object.keys(changes).length > 0);

  const save = useAction(async () => {
    if (nameError) return;
    await saveProfile(changes);
    if (changes.region) setDeviceRegion(undefined);
    leave();
  });

  return (
    <Screen title="About you">
      <Field
        serif
        label="Your name"
        hint="Your family sees it beside what you share."
        value={displayName}
        onChangeText={(typed) => setChanges({ ...changes, displayName: typed })}
        error={nameError}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <MultiChoice
        label="What you would like help with"
        hint="It shapes your care plan, and what comes first on Home."
        options={optionsOf(FOCUS_AREAS)}
        value={focus}
        onChange={(chosen) => setChanges({ ...changes, focus: chosen })}
      />
      <Labelled label="Your country" hint="For helplines, practical steps and distances.">
        <CountryPicker
          nameOnly
          region={region}
          onChange={(chosen) => setChanges({ ...changes, region: chosen })}
        />
      </Labelled>
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy} onPress={save.run} />
    </Screen>
  );
}
