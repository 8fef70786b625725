import { MAX_RECORD_LENGTH, TOO_LONG, type Mutation } from '@grief/shared/contract/sync';
import { KINDS } from '@grief/shared/records/kinds';
import { checkInId, type CheckIn } from '@grief/shared/records/writing';

const MAX_DEPTH = 100;

function isTooDeep(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth > MAX_DEPTH || Object.values(value).some((inner) => isTooDeep(inner, depth + 1));
}

/** A mutation's data, cleaned, or what is wrong with it in words for its writer. */
export function validate(
  userId: string,
  { id, kind, data }: Mutation,
): { data: unknown } | { problem: string } {
  if (data === null) return { data };
  if (isTooDeep(data)) return { problem: 'This has too many lists inside lists to back up.' };
  const parsed = KINDS[kind].schema.safeParse(data);
  if (!parsed.success) return { problem: parsed.error.issues[0]?.message ?? 'This could not be read.' };
  if (JSON.stringify(parsed.data).length > MAX_RECORD_LENGTH) return { problem: TOO_LONG };
  if (kind === 'checkIn' && id !== checkInId(userId, (parsed.data as CheckIn).date)) {
    return { problem: 'This check-in belongs to another day or account.' };
  }
  return { data: parsed.data };
}
