import { randomBytes } from 'node:crypto';
import type { MemorialContent, PagePhoto, Story } from '@grief/shared/contract/memorial';
import { Html } from '@grief/shared/html';
import { sql } from 'kysely';
import { noSuchSpace } from '../../core/access';
import type { Db } from '../../db/connect';
import type { EditionKey } from '../../db/tables/memories';
import { markdown } from './page/markdown';

const ofThisEdition = sql`(space_id, edition) = (memorial_editions.space_id, memorial_editions.edition)`;

const photos = sql<PagePhoto[]>`array(
  select json_build_object('id', id, 'caption', caption)
  from memorial_photos where ${ofThisEdition} order by position
)`;

const stories = sql<Story[]>`array(
  select json_build_object('id', id, 'text', text, 'author', author, 'memoryId', memory_id)
  from memorial_stories where ${ofThisEdition} order by position
)`;

/** One query, so that nobody sees half of one version and half of the next. */
export async function readEdition(
  db: Db,
  { spaceId, edition }: EditionKey,
): Promise<MemorialContent | undefined> {
  const row = await db
    .selectFrom('memorialEditions')
    .select(['words', 'portraitId', photos.as('photos'), stories.as('stories')])
    .where((each) => each.and({ spaceId, edition }))
    .executeTakeFirst();
  if (!row) return undefined;
  const { words, ...rest } = row;
  return { ...words, ...rest };
}

export async function readBiography(db: Db, { spaceId, edition }: EditionKey): Promise<Html> {
  const row = await db
    .selectFrom('memorialEditions')
    .select('bioHtml')
    .where((each) => each.and({ spaceId, edition }))
    .executeTakeFirst();
  return new Html(row?.bioHtml ?? '');
}

export async function deleteEdition(trx: Db, key: EditionKey): Promise<void> {
  await trx
    .deleteFrom('memorialEditions')
    .where((row) => row.and(key))
    .execute();
}

export async function writeEdition(trx: Db, key: EditionKey, content: MemorialContent): Promise<void> {
  const { portraitId, photos, stories, ...words } = content;
  const placed = <Item>(item: Item, position: number): Item & EditionKey & { position: number } => ({
    ...item,
    ...key,
    position,
  });
  await deleteEdition(trx, key);
  await trx
    .insertInto('memorialEditions')
    .values({ ...key, portraitId, words: JSON.stringify(words), bioHtml: markdown(words.bio).markup })
    .execute();
  if (photos.length > 0) await trx.insertInto('memorialPhotos').values(photos.map(placed)).execute();
  if (stories.length > 0) await trx.insertInto('memorialStories').values(stories.map(placed)).execute();
}

/** Until someone saves one, the draft is what the space knows of the person. */
export async function readDraft(db: Db, spaceId: string): Promise<MemorialContent> {
  const saved = await readEdition(db, { spaceId, edition: 'draft' });
  if (saved) return saved;
  const person = await db
    .selectFrom('spaces')
    .innerJoin('funeralPlans', 'funeralPlans.spaceId', 'spaces.id')
    .select(['name', 'birthDate', 'deathDate', 'photoId as portraitId', 'timeZone as serviceTimeZone'])
    .where('id', '=', spaceId)
    .executeTakeFirstOrThrow(noSuchSpace);
  return {
    ...person,
    headline: '',
    bio: '',
    photos: [],
    stories: [],
    showService: false,
    serviceDate: null,
    serviceTime: null,
    serviceVenue: '',
    serviceAddress: '',
    serviceNotes: '',
    livestreamUrl: '',
    donationCause: '',
    donationUrl: '',
  };
}

/** The space's memorial row, made at first need. The space's lock must be held. */
export async function openMemorial(
  trx: Db,
  spaceId: string,
): Promise<{ version: number; suspended: boolean }> {
  // Hexadecimal, because it may be typed from a printed card in either case.
  const slug = randomBytes(12).toString('hex');
  return trx
    .insertInto('memorials')
    .values({ spaceId, slug })
    .onConflict((conflict) => conflict.column('spaceId').doUpdateSet({ spaceId }))
    .returning(['version', 'suspended'])
    .executeTakeFirstOrThrow();
}
