import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';

/** Serves the built web app. Any address that a browser opens gets the app, which knows its own screens. */
export async function webPlugin(http: FastifyInstance, { config }: Services): Promise<void> {
  if (config.APP_URL || !existsSync(config.WEB_DIR)) return;
  await http.register(files, { root: resolve(config.WEB_DIR) });
  http.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.code(200).sendFile('index.html')
      : reply.code(404).send(),
  );
}
