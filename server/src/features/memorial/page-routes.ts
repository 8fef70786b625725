import { PhotoSize } from '@grief/shared/contract/files';
import { Id } from '@grief/shared/text';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';
import { sendFile } from '../../core/files';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';
import type { Site } from './addresses';
import { readBiography } from './editions';
import { sendPage } from './page/document';
import { memorialPage } from './page/memorial';
import { photoPage, type Print } from './page/photos';
import { readVisitorMemories } from './read';
import { calendarOf } from './service';
import { notAvailable, readVisit } from './visit';

const PhotoAddress = z.object({ id: Id, size: PhotoSize });

function readPrints(db: Db, { spaceId, edition }: Site): Promise<Print[]> {
  return db
    .selectFrom('memorialPhotos')
    .innerJoin('files', 'files.id', 'memorialPhotos.id')
    .select(['files.id', 'caption', 'width', 'height'])
    .where((row) => row.and({ 'memorialPhotos.spaceId': spaceId, edition }))
    .orderBy('position')
    .execute();
}

async function isShown(db: Db, { spaceId, edition }: Site, id: string): Promise<boolean> {
  const { rows } = await sql`
    select from memorial_photos where (space_id, edition, id) = (${spaceId}, ${edition}, ${id})
    union all
    select from memorial_editions where (space_id, edition, portrait_id) = (${spaceId}, ${edition}, ${id})`.execute(
    db,
  );
  return rows.length > 0;
}

/** A page and what hangs from it. The published page and the preview differ only in how they are found. */
export function servePages(
  http: FastifyInstance,
  services: Services,
  route: string,
  find: (services: Services, params: unknown) => Promise<Site | undefined>,
): void {
  const { db, clock, config, appUrl } = services;
  const siteOf = async (params: unknown): Promise<Site> => (await find(services, params)) ?? notAvailable();

  http.get(route, async ({ params }, reply) => {
    const site = await siteOf(params);
    const [visit, biography, prints, memories] = await Promise.all([
      readVisit(db, site),
      readBiography(db, site),
      readPrints(db, site),
      readVisitorMemories(db, { spaceId: site.spaceId, approved: true }),
    ]);
    return sendPage(
      reply,
      memorialPage(visit, {
        biography,
        prints,
        memories,
        origin: config.PUBLIC_URL,
        appUrl,
        now: clock.now(),
      }),
    );
  });

  http.get(`${route}/`, async ({ params }, reply) => reply.redirect((await siteOf(params)).path));

  http.get<{ Params: { id: string } }>(`${route}/photos/:id`, async ({ params }, reply) => {
    const site = await siteOf(params);
    return sendPage(reply, photoPage(await readVisit(db, site), await readPrints(db, site), params.id));
  });

  http.get(`${route}/photos/:id/:size`, async ({ params, headers }, reply) => {
    const { id, size } = PhotoAddress.safeParse(params).data ?? notAvailable();
    if (!(await isShown(db, await siteOf(params), id))) notAvailable();
    // A browser may keep its copy, but must ask each time whether it may still show it.
    const etag = `"${id}-${size}"`;
    reply.headers({
      etag,
      'cache-control': 'private, no-cache',
      'cross-origin-resource-policy': 'cross-origin',
    });
    return headers['if-none-match']?.includes(etag)
      ? reply.code(304).send()
      : sendFile(services, reply, id, size);
  });

  http.get(`${route}/service.ics`, async ({ params }, reply) => {
    const calendar = calendarOf(await readVisit(db, await siteOf(params)), config.PUBLIC_URL, clock.now());
    return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(calendar);
  });
}
