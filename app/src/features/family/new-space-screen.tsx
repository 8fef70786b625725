import type { SpaceFields } from '@grief/shared/contract/spaces';
import { newId } from '@grief/shared/ids';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { blankPerson, nameOf, usePeople } from '../../data/people';
import { useUserData } from '../../data/user-data';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { useSpaceMoves } from './space-moves';
import { SpaceForm } from './space-form';

export function NewSpaceScreen({ navigation }: ScreenProps<'NewSpace'>): ReactNode {
  const api = useApi();
  const people = usePeople();
  const { records } = useUserData();
  const { enter } = useSpaceMoves();
  const [ids] = useState(() => ({ space: newId(), newPerson: newId() }));
  const [chosenId, choose] = useState<string>();
  if (!people) return <LoadingScreen />;

  const personId = chosenId ?? people[0]?.id ?? ids.newPerson;
  const person = people.find(({ id }) => id === personId)?.data;

  async function create({ title, ...fields }: SpaceFields): Promise<() => void> {
    const space = await api.spaces.create({ ...fields, title, id: ids.space, personId });
    if (!person) await records.save('person', { id: personId, revs: [] }, { ...blankPerson(), ...fields });
    return () => enter(space);
  }

  return (
    <Screen
      title="Start a family space"
      intro="Only the people you invite will see it. Fill in only what you want to."
    >
      {people.length > 0 && (
        <Choice
          weighty
          chips
          label="Who is it for?"
          options={[
            ...people.map(({ id, data }) => ({ value: id, label: nameOf(data), serif: true })),
            { value: '', label: 'Someone else' },
          ]}
          value={person ? personId : ''}
          onChange={(id) => choose(id || ids.newPerson)}
        />
      )}
      <SpaceForm
        key={personId}
        from={{ ...(person ?? blankPerson()), title: '' }}
        action="Create the space"
        onSave={create}
      />
      <Button kind="quiet" label="I have an invitation code" onPress={() => navigation.replace('Join')} />
    </Screen>
  );
}
