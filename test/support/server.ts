import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createConnection, createServer as createSocket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '@grief/server/db/connect';
import { clientsOf } from './clients';
import { createTestDatabase } from './database';

/**
 * Hanging up on one call leaves the port in TIME_WAIT. For a minute Linux gives it to nobody who asks for any port,
 * while a server that names it can still listen there.
 */
export async function freePort() {
  const socket = createSocket((call) => call.end()).listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(createConnection(port, '127.0.0.1').resume(), 'close');
  await new Promise((closed) => socket.close(closed));
  return String(port);
}

/** A database and a file volume of their own, which any number of server processes can share. */
export async function createDeployment(overrides = {}) {
  const database = await createTestDatabase();
  const folder = mkdtempSync(join(tmpdir(), 'grief-test-'));
  const [mailFile, logFile] = [join(folder, 'mail.jsonl'), join(folder, 'log.jsonl')];
  for (const file of [mailFile, logFile]) writeFileSync(file, '');
  const PORT = await freePort();
  const settings = {
    DATABASE_URL: database.url,
    PORT,
    PUBLIC_URL: `http://localhost:${PORT}`,
    DATA_DIR: join(folder, 'data'),
    WEB_DIR: join(folder, 'no-web-app'),
    SESSION_SECRET: 'a secret that is used for tests only',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'companion@example.com',
    OPERATOR_EMAIL: 'operator@example.com',
    ...overrides,
  };
  const { db, pool } = connect(database.url, () => {});
  const stops = [];

  /** A server in a process of its own. */
  async function spawn(port?) {
    port ??= await freePort();
    const options = JSON.stringify({ settings: { ...settings, PORT: port }, mailFile, logFile });
    const child = fork(join(import.meta.dirname, 'server-process.ts'), [options], {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, NODE_OPTIONS: '', TZ: settings.TZ },
    });
    const exited = once(child, 'exit');
    const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
    stops.push(kill);
    await Promise.race([
      once(child, 'message'),
      exited.then(() => Promise.reject(new Error('The server did not start'))),
    ]);
    return { ...clientsOf({ url: `http://localhost:${port}`, mailFile }), port, pid: child.pid, kill };
  }

  async function close() {
    await Promise.all(stops.map((stop) => stop()));
    await pool.end();
    await database.drop();
    rmSync(folder, { recursive: true, force: true });
  }

  const makePremium = (user) =>
    db.updateTable('users').set({ premiumUntil: '2100-01-01' }).where('id', '=', user.id).execute();
  return {
    settings,
    db,
    pool,
    mailFile,
    logFile,
    logs: () => readFileSync(logFile, 'utf8'),
    makePremium,
    spawn,
    stops,
    close,
  };
}

/** A server in this process, whose ports a test can replace and steer. `spawn()` adds a second process. */
export async function startServer({ settings, ports: given } = {}) {
  const [{ readConfig }, { createServer }, { standInPorts }, { default: pino }] = await Promise.all([
    import('@grief/server/config'),
    import('@grief/server/server'),
    import('../stand-ins/ports'),
    import('pino'),
  ]);
  const deployment = await createDeployment(settings);
  const config = readConfig(deployment.settings, {});
  const ports = { ...standInPorts(deployment.mailFile), ...given };
  const server = await createServer(
    config,
    ports,
    pino(pino.destination({ dest: deployment.logFile, sync: true })),
  );
  await server.http.listen({ host: config.HOST, port: config.PORT });
  deployment.stops.push(server.close);
  const clients = clientsOf({ url: `http://localhost:${config.PORT}`, mailFile: deployment.mailFile });
  return { ...deployment, ...clients, ports, http: server.http, services: server.services };
}

/** A deployment with one server in a process of its own. */
export async function spawnServer(settings?) {
  const deployment = await createDeployment(settings);
  return { ...deployment, ...(await deployment.spawn(deployment.settings.PORT)) };
}
