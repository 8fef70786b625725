import { pino } from 'pino';
import { accountAdapters } from './adapters/accounts';
import { aiAdapters } from './adapters/ai';
import { finderAdapters } from './adapters/finder';
import { screeningAdapters } from './adapters/screening';
import { smtpMailer } from './adapters/smtp-mailer';
import { readConfig, runCommand } from './config';
import { createServer, serveUntilStopped } from './server';

await runCommand(async () => {
  const config = readConfig();
  const log = pino();
  const ports = {
    mailer: smtpMailer(config),
    clock: { now: () => new Date() },
    ...aiAdapters(config, log),
    ...screeningAdapters(config, log),
    ...accountAdapters(config, log),
    ...finderAdapters(config, log),
  };
  await serveUntilStopped(await createServer(config, ports, log));
});
