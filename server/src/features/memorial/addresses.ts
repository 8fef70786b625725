import { timingSafeEqual } from 'node:crypto';
import { Id } from '@grief/shared/text';
import * as z from 'zod';
import { roleIn } from '../../core/access';
import { keyedHash } from '../../core/secrets';
import type { Services } from '../../core/services';
import type { EditionKey } from '../../db/tables/memories';

const HOUR_MS = 3_600_000;

/** The edition that an address leads to. */
export interface Site extends EditionKey {
  /** The page's path, under which its photos and forms are too. */
  path: string;
}

export const publicPath = (slug: string): string => `/m/${slug}`;
export const previewPath = (spaceId: string, userId: string, pass: string): string =>
  `/m/preview/${spaceId}/${userId}/${pass}`;

/** A preview opens in a browser that may not be signed in, so its address is its pass. */
export function previewPass(
  { config, clock }: Services,
  spaceId: string,
  userId: string,
  hoursAgo = 0,
): string {
  const hour = Math.floor(clock.now().getTime() / HOUR_MS) - hoursAgo;
  return keyedHash(config, 'memorial-preview', `${spaceId}:${userId}:${hour}`);
}

const PreviewAddress = z.object({ spaceId: Id, userId: Id, pass: z.string().regex(/^[\w-]{43}$/) });

export async function findPreview(services: Services, params: unknown): Promise<Site | undefined> {
  const { data } = PreviewAddress.safeParse(params);
  if (!data) return undefined;
  const { spaceId, userId, pass } = data;
  const valid = [0, 1].some((hoursAgo) =>
    timingSafeEqual(Buffer.from(pass), Buffer.from(previewPass(services, spaceId, userId, hoursAgo))),
  );
  if (!valid || !(await roleIn(services.db, userId, spaceId))) return undefined;
  return { spaceId, edition: 'draft', path: previewPath(spaceId, userId, pass) };
}

/** A link at the end of a sentence often takes the full stop with it. */
const PublicAddress = z.object({
  slug: z
    .string()
    .overwrite((typed) => typed.toLowerCase().replace(/[.,)\s]+$/, ''))
    .regex(/^[0-9a-f]+$/),
});

export async function findPublished({ db }: Services, params: unknown): Promise<Site | undefined> {
  const { data } = PublicAddress.safeParse(params);
  if (!data) return undefined;
  const key = await db
    .selectFrom('memorials')
    .innerJoin('memorialEditions', 'memorialEditions.spaceId', 'memorials.spaceId')
    .select(['memorials.spaceId', 'edition'])
    .where((row) => row.and({ slug: data.slug, edition: 'published', suspended: false }))
    .executeTakeFirst();
  return key && { ...key, path: publicPath(data.slug) };
}
