import type { MemorialContent } from '@grief/shared/contract/memorial';
import { ORPCError } from '@orpc/server';
import type { Db } from '../../db/connect';
import type { Site } from './addresses';
import { readDraft, readEdition } from './editions';

/** What the pages at one address are made from. */
export interface Visit extends Site, MemorialContent {
  acceptsMemories: boolean;
  /** Dates are written the way that the owner's country writes them. */
  locale: string;
}

/** Whatever is missing, unpublished or private gets the one "not available" page. */
export function notAvailable(): never {
  throw new ORPCError('NOT_FOUND');
}

export async function readVisit(db: Db, site: Site): Promise<Visit> {
  const [content, family] = await Promise.all([
    site.edition === 'draft' ? readDraft(db, site.spaceId) : readEdition(db, site),
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .leftJoin('memorials', 'memorials.spaceId', 'memberships.spaceId')
      .select(['region', 'acceptsMemories'])
      .where((row) => row.and({ 'memberships.spaceId': site.spaceId, role: 'owner' }))
      .executeTakeFirst(),
  ]);
  if (!content || !family) notAvailable();
  return {
    ...site,
    ...content,
    acceptsMemories: family.acceptsMemories ?? false,
    locale: `en-${family.region ?? 'GB'}`,
  };
}

export function titleOf({ name }: Visit): string {
  return name ? `In memory of ${name}` : 'In memory';
}
