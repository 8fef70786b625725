import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { serveApi } from './api';
import { SetupError, type Config } from './config';
import { createAi } from './core/ai/ai';
import { answerError } from './core/answer-error';
import { checkAppContent } from './core/app-content';
import type { BaseServices } from './core/base-services';
import { closePromptly } from './core/closing';
import { createEvents } from './core/events';
import { createJobs } from './core/jobs';
import { describeError } from './core/logging';
import { createRateLimits } from './core/rate-limits';
import type { Services } from './core/services';
import { connect, unreachable } from './db/connect';
import { migrate } from './db/migrate';
import { plugins } from './features';
import type { Ports } from './ports';

export interface Server {
  http: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

/** Migrates the database and builds a server that is ready to listen. */
export async function createServer(config: Config, ports: Ports, log: Logger): Promise<Server> {
  checkAppContent();
  const { db, pool } = connect(config.DATABASE_URL, (error) =>
    log.warn(describeError(error), 'lost a database connection'),
  );
  await pool.query('select 1').catch((error: Error) => {
    throw new SetupError(unreachable(error));
  });
  await migrate(db, pool);

  const appUrl = config.APP_URL ?? config.PUBLIC_URL;
  const jobs = createJobs(pool, log);
  const base: BaseServices = {
    ...ports,
    config,
    appUrl,
    db,
    pool,
    log,
    jobs,
    limits: createRateLimits(pool, config),
  };
  const services: Services = { ...base, events: await createEvents(base), ai: createAi(base) };

  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Addresses can hold places, invite codes and memorial links.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
  });
  http.setErrorHandler(answerError);
  closePromptly(http);
  await http.register(helmet, {
    // The web app and the memorials each replace this with a policy of their own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await http.register(cors, {
    origin: [appUrl],
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  for (const plugin of [serveApi, ...plugins]) await http.register(async (scope) => plugin(scope, services));
  jobs.start();

  async function close(): Promise<void> {
    // Open streams would keep the listener from closing, so they are ended alongside it.
    await Promise.all([http.close(), services.events.close(), services.ai.close()]);
    await jobs.stop();
    await db.destroy();
  }
  return { http, services, close };
}

export async function serveUntilStopped({ http, services: { config }, close }: Server): Promise<void> {
  await http.listen({ host: config.HOST, port: config.PORT });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}
