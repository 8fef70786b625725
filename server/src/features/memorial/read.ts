import { isDeepStrictEqual } from 'node:util';
import { differsFromPlan, type Memorial, type VisitorMemory } from '@grief/shared/contract/memorial';
import { sql } from 'kysely';
import { noSuchSpace } from '../../core/access';
import type { UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { previewPass, previewPath, publicPath } from './addresses';
import { readDraft, readEdition } from './editions';

/** The memorial as its family sees it. */
export async function readMemorial(context: UserContext, db: Db, spaceId: string): Promise<Memorial> {
  const { config, user } = context;
  // The version is read before the draft. Were it newer than the draft, a save could overwrite words unseen.
  const { slug, suspended, version, acceptsMemories, editedByName, waiting, ...planned } = await db
    .selectFrom('funeralPlans')
    .leftJoin('memorials', 'memorials.spaceId', 'funeralPlans.spaceId')
    .leftJoin('users', 'users.id', 'memorials.editedBy')
    .select(['slug', 'suspended', 'version', 'acceptsMemories', 'displayName as editedByName'])
    .select([
      'date as serviceDate',
      'time as serviceTime',
      'funeralPlans.timeZone as serviceTimeZone',
      'venue as serviceVenue',
    ])
    .select(
      sql<number>`(select count(*) from visitor_memories where space_id = ${spaceId} and not approved)`.as(
        'waiting',
      ),
    )
    .where('funeralPlans.spaceId', '=', spaceId)
    .executeTakeFirstOrThrow(noSuchSpace);
  const draft = await readDraft(db, spaceId);
  const published = suspended ? undefined : await readEdition(db, { spaceId, edition: 'published' });
  return {
    draft,
    version: version ?? 0,
    editedByName,
    url: slug && published ? config.PUBLIC_URL + publicPath(slug) : null,
    changed: published !== undefined && !isDeepStrictEqual(draft, published),
    contradictsPlan: published !== undefined && differsFromPlan(published, planned),
    previewUrl: config.PUBLIC_URL + previewPath(spaceId, user.id, previewPass(context, spaceId, user.id)),
    acceptsMemories: acceptsMemories ?? false,
    waiting,
    planned,
  };
}

/** Newest first. */
export function readVisitorMemories(
  db: Db,
  which: { spaceId: string; id?: string; approved?: boolean },
): Promise<VisitorMemory[]> {
  return db
    .selectFrom('visitorMemories')
    .select(['id', 'name', 'text', 'approved', 'createdAt'])
    .where((row) => row.and(which))
    .orderBy('createdAt', 'desc')
    .execute();
}
