import files from '@fastify/static';
import { ORPCError } from '@orpc/server';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';
import { admits } from './passes';
import { AUDIO_DIR, TRACKS } from './tracks';

/** Serves the recordings, with the Range requests that seeking needs. */
export async function audioPlugin(http: FastifyInstance, services: Services): Promise<void> {
  await http.register(files, { root: AUDIO_DIR, serve: false, cacheControl: false });

  http.get<{ Params: { id: string }; Querystring: { pass?: unknown } }>(
    '/api/audio/:id/recording',
    async ({ params, query }, reply) => {
      reply.header('cache-control', 'private, no-cache');
      const track = TRACKS.find(({ id }) => id === params.id);
      if (!track) throw new ORPCError('NOT_FOUND', { message: 'This session is not available.' });
      if (track.premium && !(await admits(services, String(query.pass), track.id)))
        throw new ORPCError('FORBIDDEN', { message: 'This session is part of Premium.' });
      return reply.sendFile(`${track.id}.mp3`);
    },
  );
}
