import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';
import { trimLog } from './log';

export function syncPlugin(_http: FastifyInstance, { jobs, db }: Services): void {
  jobs.hourly('trim-sync-log', () => trimLog(db));
}
