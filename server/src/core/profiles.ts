import type { Profile } from '@grief/shared/contract/profile';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';

export type UserRow = Selectable<Tables['users']>;

export function toProfile({ consentedAt, premiumUntil, ...fields }: UserRow, now: Date): Profile {
  return {
    ...fields,
    consented: consentedAt !== null,
    premium: premiumUntil !== null && new Date(premiumUntil) > now,
  };
}
