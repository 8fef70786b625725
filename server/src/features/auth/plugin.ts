import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';
import { SIGN_IN_SECONDS } from '../../core/sign-ins';

export function authPlugin(_http: FastifyInstance, { jobs, db, clock }: Services): void {
  const ago = (seconds: number): string => new Date(clock.now().getTime() - seconds * 1000).toISOString();
  jobs.hourly('forget-stale-sign-ins', async () => {
    await db.deleteFrom('emailChallenges').where('expiresAt', '<', ago(0)).execute();
    await db.deleteFrom('challenges').where('expiresAt', '<', ago(0)).execute();
    await db.deleteFrom('signIns').where('refreshedAt', '<', ago(SIGN_IN_SECONDS)).execute();
    await db
      .deleteFrom('users')
      .where('consentedAt', 'is', null)
      .where('createdAt', '<', ago(86_400))
      .execute();
  });
}
