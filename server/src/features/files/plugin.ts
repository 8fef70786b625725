import { PhotoSize, UPLOAD_TOKEN_HEADER } from '@grief/shared/contract/files';
import { PHOTO_SPACE_HEADER } from '@grief/shared/photo-sizes';
import { Id } from '@grief/shared/text';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { roleIn } from '../../core/access';
import { missingFile, sendFile } from '../../core/files';
import { folderOf, removeFolder } from '../../core/files-volume';
import { identify } from '../../core/procedures';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';
import { receive } from './receive';
import { sweepFiles } from './sweep';
import { readUploadToken } from './upload-tokens';

const PhotoAddress = z.object({ id: Id, size: PhotoSize });

/** What someone uploaded stays theirs to export, even after they have left the space. */
async function requirePhoto(db: Db, userId: string, id: string): Promise<{ spaceId: string | null }> {
  const { spaceId, uploadedBy } = await db
    .selectFrom('files')
    .select(['spaceId', 'uploadedBy'])
    .where('id', '=', id)
    .where('purpose', '!=', 'vault')
    .executeTakeFirstOrThrow(missingFile);
  if (uploadedBy === userId || (spaceId && (await roleIn(db, userId, spaceId)))) return { spaceId };
  throw missingFile();
}

export function filesPlugin(http: FastifyInstance, services: Services): void {
  const { jobs, config, db } = services;
  jobs.hourly('sweep-files', () => sweepFiles(services));
  jobs.handle('remove-files', async ({ names }: { names: string[] }) => {
    for (const name of names) await removeFolder(folderOf(config, name));
  });

  // The body is streamed to disk, whatever it says that it is.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', (_request, _body, done) => done(null));

  http.put('/api/files', async (request, reply) => {
    const { user } = await identify(services, request);
    const offer = await readUploadToken(services, user.id, String(request.headers[UPLOAD_TOKEN_HEADER]));
    await receive(services, user.id, offer, request.raw).catch((error: unknown) => {
      // Whatever is still on its way is not wanted.
      reply.header('connection', 'close');
      throw error;
    });
    return reply.code(204).send();
  });

  http.get('/api/photos/:id/:size', async (request, reply) => {
    const { user } = await identify(services, request);
    const { data: address } = PhotoAddress.safeParse(request.params);
    if (!address) throw missingFile();
    const { spaceId } = await requirePhoto(db, user.id, address.id);
    if (spaceId)
      reply.headers({ [PHOTO_SPACE_HEADER]: spaceId, 'access-control-expose-headers': PHOTO_SPACE_HEADER });
    return sendFile(services, reply, address.id, address.size);
  });
}
