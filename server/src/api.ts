import { contract } from '@grief/shared/contract';
import { SmartCoercionHandlerPlugin } from '@orpc/json-schema';
import { OpenAPIGenerator } from '@orpc/openapi';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { onAsyncIteratorObjectError, onError, ORPCError, ValidationError } from '@orpc/server';
import { ResponseCompressionHandlerPlugin } from '@orpc/server/plugins';
import type { FastifyInstance } from 'fastify';
import { tooLarge } from './core/answer-error';
import { describeError } from './core/logging';
import type { Services } from './core/services';
import { router } from './features';

const MAX_BODY_BYTES = 8 * 1024 * 1024;
/** More than the app's fullest batch of writing holds. Millions would take validation gigabytes to refuse. */
const MAX_BODY_VALUES = 150_000;
const MOST_ISSUES = 10;

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const inner of Object.values(value)) if (values.push(inner) > MAX_BODY_VALUES) return true;
  }
  return false;
}

/** Serves the contract's routes under /api. */
export function serveApi(http: FastifyInstance, services: Services): void {
  function explain(error: unknown, { path }: { path: readonly string[] }): void {
    if (!(error instanceof ORPCError) || error.code === 'INTERNAL_SERVER_ERROR') {
      services.log.error({ route: path.join('.'), ...describeError(error) }, 'a request failed');
    } else if (error.cause instanceof ValidationError) {
      const issues = error.cause.issues.slice(0, MOST_ISSUES).map(({ message, path }) => ({ message, path }));
      // The schemas' messages are written for people, so the app shows the first as it is.
      throw new ORPCError('BAD_REQUEST', { message: issues[0]?.message, data: { issues } });
    }
  }

  const handler = new OpenAPIHandler(router, {
    plugins: [new SmartCoercionHandlerPlugin(), new ResponseCompressionHandlerPlugin({ threshold: 16_384 })],
    clientInterceptors: [onError(explain), onAsyncIteratorObjectError(explain)],
  });

  let document: Promise<unknown> | undefined;
  const base = { info: { title: 'Grief Support Companion', version: '1' }, servers: [{ url: '/api' }] };
  http.get('/api/openapi.json', () => (document ??= new OpenAPIGenerator().generate(contract, { base })));

  http.get('/api/health', (_request, reply) =>
    services.pool.query('select 1').then(
      () => ({ status: 'ok' }),
      () => reply.code(503).send({ status: 'no database' }),
    ),
  );

  http.all('/api/*', { bodyLimit: MAX_BODY_BYTES }, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (hasTooManyValues(request.body)) throw tooLarge();
    const context = { ...services, request, reply };
    const { matched } = await handler.handle(request, reply, { prefix: '/api', context });
    return matched ? reply : reply.code(404).send(new ORPCError('NOT_FOUND').toJSON());
  });
}
