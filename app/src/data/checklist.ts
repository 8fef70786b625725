import { derivedId } from '@grief/shared/ids';
import type { Checklist } from '@grief/shared/records/checklist';
import { mostRecentLoss, usePeople } from './people';
import { useRecords } from './records/hooks';
import type { Saved } from './records/shelf';
import { useProfile, useUserData } from './user-data';

export interface ChecklistFor {
  id: string;
  person: Saved<'person'> | undefined;
  /** Undefined until the user has said where the person died. */
  answers: Checklist | undefined;
  save(answers: Checklist): Promise<unknown>;
}

/** The checklist for one Person, or else for the most recent death. Undefined while the device reads it. */
export function useChecklist(personId?: string): ChecklistFor | undefined {
  const user = useProfile();
  const { records } = useUserData();
  const people = usePeople();
  const checklists = useRecords('checklist');
  if (!people || !checklists) return undefined;

  const person = people.find(({ id }) => id === personId) ?? mostRecentLoss(people);
  const [ownId, unnamedId] = [derivedId(person?.id ?? user.id, 'checklist'), derivedId(user.id, 'checklist')];
  const find = (id: string): Saved<'checklist'> | undefined =>
    checklists.find((checklist) => checklist.id === id);
  // One that was begun before anyone was named belongs to the first Person added.
  const saved = find(ownId) ?? (person === people[0] ? find(unnamedId) : undefined);
  const from = saved ?? { id: ownId, revs: [] };
  return {
    id: from.id,
    person,
    answers: saved?.data,
    save: (answers) => records.save('checklist', from, answers),
  };
}
