import { Id } from '@grief/shared/text';
import type { FastifyInstance } from 'fastify';
import { sendFile } from '../../core/files';
import { identify } from '../../core/procedures';
import type { Services } from '../../core/services';
import { noSuchDocument } from './documents';
import { MAIL_JOB, sendMail, type VaultMail } from './mail';
import { readableDocuments } from './readable';

export function vaultPlugin(http: FastifyInstance, services: Services): void {
  const { jobs, db, clock } = services;
  jobs.handle(MAIL_JOB, (mail: VaultMail) => sendMail(services, mail));
  jobs.hourly('forget-vault-requests', () =>
    db.deleteFrom('vaultRequests').where('expiresAt', '<', clock.now().toISOString()).execute(),
  );

  http.get<{ Params: { id: string } }>('/api/vault/documents/:id/contents', async (request, reply) => {
    const { user } = await identify(services, request);
    const { data: id } = Id.safeParse(request.params.id);
    if (!id || (await readableDocuments(db, user.id, id)).length === 0) throw noSuchDocument();
    return sendFile(services, reply, id);
  });
}
