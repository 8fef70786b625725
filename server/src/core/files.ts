import { cp, open } from 'node:fs/promises';
import { join } from 'node:path';
import { type FileOffer, type PhotoSize } from '@grief/shared/contract/files';
import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import { newId } from '@grief/shared/ids';
import { ORPCError } from '@orpc/server';
import type { FastifyReply } from 'fastify';
import type { Db } from '../db/connect';
import type { BaseServices } from './base-services';
import { folderOf, store } from './files-volume';

export function missingFile(): Error {
  return new ORPCError('NOT_FOUND', { message: 'That file is no longer here.' });
}

/** After a restore of the database without all of its files, a row may have no bytes. */
function ifLost({ log }: BaseServices, storedAs: string): (error: NodeJS.ErrnoException) => null {
  return (error) => {
    if (error.code !== 'ENOENT') throw error;
    log.warn({ storedAs }, 'a stored file is missing from DATA_DIR');
    return null;
  };
}

/** A private file that this user uploaded for this purpose. */
export function ownFile(
  db: Db,
  userId: string,
  id: string,
  purpose: FileOffer['purpose'],
): Promise<{ size: number }> {
  return db
    .selectFrom('files')
    .select('size')
    .where((row) => row.and({ id, userId, purpose }))
    .executeTakeFirstOrThrow(missingFile);
}

/** Streams a file. The caller has already decided that whoever asked may have it. */
export async function sendFile(
  services: BaseServices,
  reply: FastifyReply,
  id: string,
  size: PhotoSize = 'full',
): Promise<FastifyReply> {
  const { storedAs, purpose } = await services.db
    .selectFrom('files')
    .select(['storedAs', 'purpose'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(missingFile);
  const file = await open(join(folderOf(services.config, storedAs), size)).catch(ifLost(services, storedAs));
  if (!file) throw missingFile();
  return reply
    .type(purpose === 'vault' ? 'application/octet-stream' : PHOTO_SIZES[size].mime)
    .header('content-length', (await file.stat()).size)
    .header('cache-control', reply.getHeader('cache-control') ?? 'no-store')
    .header('x-content-type-options', 'nosniff')
    .send(file.createReadStream());
}

/**
 * The id under which a space may show a photo: its own as it is, or a copy of the user's portrait, which then
 * outlives the Person and the account. Anything else gives null.
 */
export async function copyPortrait(
  services: BaseServices,
  trx: Db,
  { photoId, userId, spaceId }: { photoId: string | null; userId: string; spaceId: string },
): Promise<string | null> {
  const { config, clock } = services;
  if (!photoId) return null;
  const original = await trx.selectFrom('files').selectAll().where('id', '=', photoId).executeTakeFirst();
  if (original?.spaceId === spaceId) return photoId;
  if (original?.userId !== userId || original.purpose !== 'portrait') return null;

  const copy = await store(config, async (folder) => {
    await cp(folderOf(config, original.storedAs), folder, { recursive: true });
    return { ...original, id: newId(), userId: null, spaceId, createdAt: clock.now() };
  }).catch(ifLost(services, original.storedAs));
  if (!copy) return null;
  await trx
    .insertInto('files')
    .values({ ...copy, purpose: 'photo' })
    .execute();
  return copy.id;
}
