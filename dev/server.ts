import { fileURLToPath } from 'node:url';
import { screeningAdapters } from '@grief/server/adapters/screening';
import { readConfig, readDatabaseUrl, type Config } from '@grief/server/config';
import { loadGazetteer } from '@grief/server/core/places/gazetteer';
import { createServer, type Server } from '@grief/server/server';
import { pino } from 'pino';
import { createDatabaseIfMissing } from './database';
import { seedSample } from './sample/seed';
import { devAccountPorts } from './stand-ins/accounts';
import { devAiPorts } from './stand-ins/ai';
import { logMailer } from './stand-ins/log-mailer';
import { sampleDirectory } from './stand-ins/sample-directory';

export function devConfig(defaults: Record<string, string> = {}): Config {
  return readConfig({
    DATABASE_URL: readDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
    DATA_DIR: fileURLToPath(new URL('../.data', import.meta.url)),
    SESSION_SECRET: 'a secret for development, and no secret at all',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'companion@example.com',
    OPERATOR_EMAIL: 'operator@example.com',
    ...defaults,
  });
}

/** The log as lines for a person at a terminal. */
function printPlainly(line: string): void {
  const { level, msg, ...details } = JSON.parse(line);
  console.log(msg ?? '', Object.keys(details).length > 0 ? details : '');
}

/** The real server with stand-ins for what a laptop lacks, and a sample account. */
export async function createDevServer(config: Config): Promise<Server> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  const log = pino({ base: null, timestamp: false }, { write: printPlainly });
  const ports = {
    mailer: logMailer,
    clock: { now: () => new Date() },
    ...devAiPorts(config, log),
    ...screeningAdapters(config, log),
    ...devAccountPorts(config, log),
    spareDirectory: sampleDirectory,
  };
  const server = await createServer(config, ports, log);
  await seedSample(server);
  void loadGazetteer();
  return server;
}
