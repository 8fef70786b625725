import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import forms from '@fastify/formbody';
import { accountAdapters } from '@grief/server/adapters/accounts';
import { accountSettings } from '@grief/server/settings/accounts';
import Fastify from 'fastify';
import pino from 'pino';
import * as z from 'zod';
import { freePort, startServer } from '../server';
import { fakeAppStore } from './app-store';
import { fakeAppleIdentity } from './apple-identity';
import { fakePlayStore } from './play-store';

/**
 * A server with the real Apple and Google adapters, talking to fakes on loopback that sign and check signatures.
 * A request for https://HOST/PATH goes to the fakes' /HOST/PATH.
 */
export async function startWithVendors(more = {}) {
  const http = Fastify().register(forms);
  let fault;
  http.addHook(
    'onRequest',
    async ({ url }, reply) => fault && url.includes(fault.at) && reply.code(fault.status).send(fault.body),
  );

  /** While `work` runs, every address that holds `at` answers with `status` and `body`. */
  function failing(answer, work) {
    fault = answer;
    return work().finally(() => (fault = undefined));
  }

  const folder = mkdtempSync(join(tmpdir(), 'grief-vendors-'));
  const saveFile = (name, contents) => (writeFileSync(join(folder, name), contents), join(folder, name));
  const context = { http, appId: 'org.example.companion', saveFile };
  const [appStore, appleId, play] = await Promise.all(
    [fakeAppStore, fakeAppleIdentity, fakePlayStore].map((fake) => fake(context)),
  );
  const address = await http.listen({ host: '127.0.0.1', port: 0 });

  const PORT = await freePort();
  const PUBLIC_URL = `http://localhost:${PORT}`;
  const settings = {
    PORT,
    PUBLIC_URL,
    PHONE_APP_ID: context.appId,
    ...appStore.settings,
    ...appleId.settings,
    ...play.settings,
    ...more,
  };
  const ports = accountAdapters(
    { PUBLIC_URL, ...z.object(accountSettings).parse(settings) },
    pino({ level: 'silent' }),
    (url, init) => fetch(`${address}/${String(url).replace('https://', '')}`, init),
  );
  const server = await startServer({ settings, ports });
  server.stops.push(() => http.close().then(() => rmSync(folder, { recursive: true })));
  return { server, appStore, appleId, play, failing };
}
