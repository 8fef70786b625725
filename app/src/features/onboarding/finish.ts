import { localDay } from '@grief/shared/dates';
import { derivedId } from '@grief/shared/ids';
import { Person } from '@grief/shared/records/person';
import { weekOf } from '../../data/care-plan';
import { deviceTimeZone } from '../../data/locale';
import { blankPerson } from '../../data/people';
import type { RecordStore } from '../../data/records/store';
import type { Session } from '../../data/session';
import type { Answers } from './answers';

/** Stores the answers, consent first, and then opens Home. Trying again after a failure doubles nothing. */
export async function finishOnboarding(
  session: Session,
  records: RecordStore,
  answers: Answers,
  region: string | null,
): Promise<void> {
  const { displayName, adult, focus, name, relationship, deathDate } = answers;
  const profile = await session.api.profile.onboard({
    consent: true,
    displayName,
    adult: adult === true,
    focus,
    region,
    timeZone: deviceTimeZone(),
  });
  const person = Person.parse({ ...blankPerson(), name, relationship, deathDate });
  if (person.name || relationship || deathDate) {
    await records.save('person', { id: derivedId(profile.id, 'first person'), revs: [] }, person);
  }
  const { suggest, situation } = weekOf(profile, person, localDay());
  for (const item of suggest(situation)) await records.save('carePlanItem', item, item.data);
  session.setProfile(profile);
}
