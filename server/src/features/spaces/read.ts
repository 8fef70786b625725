import { usualTitle, type Space } from '@grief/shared/contract/spaces';
import { noSuchSpace } from '../../core/access';
import type { Db } from '../../db/connect';

/** The user's spaces as they see them, most recently joined first. */
export async function readSpaces(db: Db, userId: string, onlyId?: string): Promise<Space[]> {
  const joined = db
    .selectFrom('spaces')
    .innerJoin('memberships', 'spaceId', 'spaces.id')
    .selectAll('spaces')
    .select('role')
    .where('userId', '=', userId)
    .orderBy('joinedAt', 'desc');
  const spaces = await (onlyId ? joined.where('spaceId', '=', onlyId) : joined).execute();
  if (spaces.length === 0) return [];

  const ids = spaces.map(({ id }) => id);
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['spaceId', 'userId', 'displayName as name', 'role', 'joinedAt'])
    .where('spaceId', 'in', ids)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
  return spaces.map((space) => ({
    ...space,
    title: space.title || usualTitle(space.name),
    members: members.filter(({ spaceId }) => spaceId === space.id),
  }));
}

export async function readSpace(db: Db, userId: string, spaceId: string): Promise<Space> {
  const [space] = await readSpaces(db, userId, spaceId);
  if (!space) throw noSuchSpace();
  return space;
}
