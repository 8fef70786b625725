import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import files from '@fastify/static';
import { ORPCError } from '@orpc/server';
import type { FastifyError, FastifyInstance } from 'fastify';
import { describeError } from '../../core/logging';
import type { Services } from '../../core/services';
import type { Mail } from '../../ports';
import { findPreview, findPublished, previewPath, publicPath } from './addresses';
import { serveForms } from './form-routes';
import { PAGE_HEADERS, sendPage } from './page/document';
import { FAILED_PAGE, NOT_AVAILABLE_PAGE } from './page/forms';
import { servePages } from './page-routes';
import { notAvailable } from './visit';
import { MAIL_JOB } from './visitors';

/** Everything under /m/, which needs no account and no JavaScript. */
export async function memorialPlugin(http: FastifyInstance, services: Services): Promise<void> {
  const { jobs, mailer, log } = services;
  jobs.handle(MAIL_JOB, (mail: Mail) => mailer.send(mail));

  http.addHook('onRequest', async (_request, reply) => void reply.headers(PAGE_HEADERS));
  http.setErrorHandler((error: FastifyError, request, reply) => {
    // With a photo's tag on it, a browser would go on showing this page after the photo was put back.
    reply.removeHeader('etag');
    if (error instanceof ORPCError) return sendPage(reply.code(404), NOT_AVAILABLE_PAGE);
    const status = error.statusCode ?? 500;
    if (status >= 500)
      log.error({ route: request.routeOptions.url, ...describeError(error) }, 'a request failed');
    return sendPage(reply.code(status), FAILED_PAGE);
  });

  await http.register(formBody);
  await http.register(files, {
    root: fileURLToPath(new URL('page/fonts', import.meta.url)),
    prefix: '/m/fonts/',
    wildcard: false,
    decorateReply: false,
    maxAge: '30d',
  });
  servePages(http, services, publicPath(':slug'), findPublished);
  servePages(http, services, previewPath(':spaceId', ':userId', ':pass'), findPreview);
  serveForms(http, services);
  http.get('/m/*', notAvailable);
}
