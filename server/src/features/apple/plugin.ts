import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';

export function applePlugin(_http: FastifyInstance, { jobs, appleIdentity }: Services): void {
  if (!appleIdentity) return;
  // Queued by the trigger on apple_identities.
  jobs.handle('revoke-apple-token', ({ refreshToken }: { refreshToken: string }) =>
    appleIdentity.revoke(refreshToken),
  );
}
