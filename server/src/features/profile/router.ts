import type { Profile } from '@grief/shared/contract/profile';
import type { Updateable } from 'kysely';
import { beforeConsent, signedIn, signedOut, type UserContext } from '../../core/procedures';
import { toProfile } from '../../core/profiles';
import type { Tables } from '../../db/tables';
import { reminderCalendar } from './reminder-calendar';

async function change(
  { db, user, clock }: UserContext,
  fields: Updateable<Tables['users']>,
): Promise<Profile> {
  if (Object.keys(fields).length === 0) return user;
  const row = await db
    .updateTable('users')
    .set(fields)
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
  return toProfile(row, clock.now());
}

export const profile = {
  get: beforeConsent.profile.get.handler(({ context }) => context.user),

  // The age question is answered once: sending it again changes nothing.
  onboard: beforeConsent.profile.onboard.handler(({ context, input: { consent, ...fields } }) =>
    context.user.consented ? context.user : change(context, { ...fields, consentedAt: context.clock.now() }),
  ),

  update: signedIn.profile.update.handler(({ context, input }) => change(context, input)),

  reminderCalendar,
};
