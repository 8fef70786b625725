import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FileOffer } from '@grief/shared/contract/files';
import { ORPCError } from '@orpc/server';
import { lockSpace, lockUser } from '../../core/access';
import { folderOf, removeFolder, store } from '../../core/files-volume';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';
import { admit } from './admit';
import { encodePhoto } from './encode-photo';

const SILENCE_MS = 120_000;

/** Passes a body on, and stops at the first byte too many or when the sender falls silent. */
async function* exactly(size: number, body: Readable): AsyncGenerator<Buffer> {
  let received = 0;
  const silence = setTimeout(() => body.destroy(), SILENCE_MS).unref();
  body.once('close', () => clearTimeout(silence));
  // The request stays open, so that the refusal can be sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    silence.refresh();
    received += chunk.length;
    if (received > size) break;
    yield chunk;
  }
  if (received !== size) {
    throw new ORPCError(received > size ? 'PAYLOAD_TOO_LARGE' : 'BAD_REQUEST', {
      message: 'That file was not the size that was expected. Please try again.',
    });
  }
}

/** A slow upload can outlast an account, a membership, an allowance, or a second try at the same file. */
async function admitUnderLock(trx: Db, userId: string, offer: FileOffer): ReturnType<typeof admit> {
  await lockUser(trx, userId);
  if (offer.spaceId) await lockSpace(trx, offer.spaceId);
  return admit(trx, userId, offer);
}

export async function receive(
  { config, db, clock }: Services,
  userId: string,
  offer: FileOffer,
  body: Readable,
): Promise<void> {
  const { id, purpose, spaceId, mime, size } = offer;
  const stored = await store(config, async (folder) => {
    const path = join(folder, purpose === 'vault' ? 'full' : 'original');
    await pipeline(exactly(size, body), createWriteStream(path));
    return purpose === 'vault' ? { size } : encodePhoto(path, mime, folder).finally(() => rm(path));
  });
  const discard = (): Promise<void> => removeFolder(folderOf(config, stored.storedAs));

  // If the database fails, the commit may still have happened, so those bytes are left for the sweep to judge.
  await db.transaction().execute(async (trx) => {
    const state = await admitUnderLock(trx, userId, offer).catch(async (refusal: unknown) => {
      await discard();
      throw refusal;
    });
    if (state === 'stored') return discard();
    const owner = spaceId ? { spaceId } : { userId };
    await trx
      .insertInto('files')
      .values({ id, purpose, ...owner, ...stored, uploadedBy: userId, createdAt: clock.now() })
      .execute();
  });
}
