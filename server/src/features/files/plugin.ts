import { PhotoSize, UPLOAD_TOKEN_HEADER } from '@grief/shared/contract/files';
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
async function maySee(db: Db, userId: string, id: string): Promise<boolean> {
  const photo = await db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  if (!photo || photo.purpose === 'vault') return false;
  return photo.uploadedBy === userId || Boolean(photo.spaceId && (await roleIn(db, userId, photo.spaceId)));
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
    if (!address || !(await maySee(db, user.id, address.id))) throw missingFile();
    return sendFile(services, reply, address.id, address.size);
  });
}
