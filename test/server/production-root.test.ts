import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { clientsOf } from '../support/clients';
import { createDeployment } from '../support/server';

/** What `npm start` runs, with nothing in its environment but `settings`. */
function start(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { PATH: process.env.PATH, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, output: () => output, exitCode: once(child, 'close').then(([code]) => code) };
}

test('the production server refuses to start without its settings, and names each fault', async () => {
  const { output, exitCode } = start({ SESSION_SECRET: 'short', APP_STORE_KEY: 'package.json' });
  expect(await exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'DATA_DIR', 'SMTP_URL', 'MAIL_FROM'])
    expect(output()).toContain(`${name} is not set`);
  expect(output()).toContain('SESSION_SECRET: must have at least 32 characters');
  expect(output()).toContain('APP_STORE_KEY: must be the path of a .p8 key');
});

test('the production server sends a code by SMTP, and believes no stand-in store', async () => {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, password === 'secret' ? { user: username } : {}),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { settings, close } = await createDeployment({
    SMTP_URL: `smtp://app:secret@127.0.0.1:${smtp.server.address().port}`,
  });
  onTestFinished(() => (smtp.close(), close()));

  const { child, output, exitCode } = start({ ...settings, CHAT_MODEL: 'off', CRISIS_CLASSIFIER: 'off' });
  await expect.poll(output, { timeout: 80_000 }).toContain('listening');
  const server = clientsOf({ url: settings.PUBLIC_URL });

  await expect(server.client().auth.startEmail({ email: 'nobody@example.com' })).rejects.toThrow(
    'could not send',
  );
  const { challengeId } = await server.client().auth.startEmail({ email: ' Ann@Example.COM ' });
  expect(inbox).toEqual([
    { to: 'ann@example.com', source: expect.stringContaining('From: companion@example.com') },
  ]);
  const [, code] = inbox[0].source.match(/ is (\d{8})/);
  const { api, profile } = server.as(await server.client().auth.verifyEmail({ challengeId, code }));

  await api.profile.onboard({ ...profile, displayName: 'Ann', consent: true });
  const token = `stand-in.${profile.id}.${Date.now() + 60_000}`;
  await expect(api.premium.claim({ store: 'apple', token })).rejects.toThrow('not on sale');
  await expect(api.apple.nonce()).rejects.toThrow('not available');
  expect(output()).toContain('Buying through Google Play is off');
  expect(output()).not.toMatch(new RegExp(`\\b${code}\\b|@example.com`));

  child.kill('SIGTERM');
  expect(await exitCode).toBe(0);
});
