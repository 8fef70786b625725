import { derivedId } from '@grief/shared/ids';
import type { Person } from '@grief/shared/records/person';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { blankPerson, nameOf, usePeople } from '../../data/people';
import { useSpaces } from '../../data/spaces';
import { useUserData } from '../../data/user-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { useSpaceMoves } from './space-moves';
import { SpaceForm, type SpaceDraft } from './space-form';

function draftOf({ name, birthDate, deathDate, photoId }: Person, personId: string | null): SpaceDraft {
  return { personId, name, birthDate, deathDate, photoId, title: '' };
}

const SOMEONE_ELSE = draftOf(blankPerson(), null);

export function NewSpaceScreen({ navigation }: ScreenProps<'NewSpace'>): ReactNode {
  const api = useApi();
  const people = usePeople();
  const { records } = useUserData();
  const { enter } = useSpaceMoves();
  const spaces = useSpaces().data;
  if (!people) return <LoadingScreen />;

  const choices = people.map(({ id, data }) => ({ label: nameOf(data), draft: draftOf(data, id) }));

  async function create({
    id,
    title,
    personId,
    ...fields
  }: SpaceDraft & { id: string }): Promise<() => void> {
    const newPerson = { id: derivedId(id, 'person'), revs: [] };
    // An earlier try may have gone through, and creating it again would ignore whatever was changed since.
    const space = spaces?.some((each) => each.id === id)
      ? await api.spaces.update({ ...fields, title, spaceId: id })
      : await api.spaces.create({ ...fields, title, id, personId: personId ?? newPerson.id });
    if (!personId) await records.save('person', newPerson, { ...blankPerson(), ...fields });
    return () => enter(space);
  }

  return (
    <Screen
      title="Start a family space"
      intro="Only the people you invite will see it. Fill in only what you want to."
    >
      <SpaceForm
        from={choices[0]?.draft ?? SOMEONE_ELSE}
        people={[...choices, { label: 'Someone else', draft: SOMEONE_ELSE }]}
        action="Create the space"
        onSave={create}
      />
      <Button kind="quiet" label="I have an invitation code" onPress={() => navigation.replace('Join')} />
    </Screen>
  );
}
