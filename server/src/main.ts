import { pino } from 'pino';
import { accountAdapters } from './adapters/accounts';
import { aiAdapters } from './adapters/ai';
import { screeningAdapters } from './adapters/screening';
import { smtpMailer } from './adapters/smtp-mailer';
import { readConfig, runCommand } from './config';
import { loadGazetteer } from './core/places/gazetteer';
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
    spareDirectory: null,
  };
  await serveUntilStopped(await createServer(config, ports, log));
  await loadGazetteer();
});
