import { setTimeout } from 'node:timers/promises';
import { runCommand } from '@grief/server/config';
import { serveUntilStopped } from '@grief/server/server';
import { runExpo } from './expo';
import { SAMPLE_EMAIL } from './sample/family';
import { createDevServer, devConfig } from './server';

const APP_PORT = process.env.APP_PORT || '8081';

function startExpo(serverUrl: string): void {
  const expo = runExpo(
    ['start', '--localhost', '--port', APP_PORT],

    // One bundle, so that every screen opens offline as it does in a real build.
    { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_NO_METRO_LAZY: '1' },
    'inherit',
  );
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
}

async function untilAnswering(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  )
    await setTimeout(250);
}

await runCommand(async () => {
  const config = devConfig({ APP_URL: `http://localhost:${APP_PORT}` });
  await serveUntilStopped(await createDevServer(config));
  startExpo(config.PUBLIC_URL);
  await untilAnswering(`http://localhost:${APP_PORT}`);
  console.log(`\nOpen ${config.APP_URL}`);
  console.log(`Sign in as ${SAMPLE_EMAIL} for the sample account, or with any other address for a new one.`);
  console.log('The code will be printed here. Ctrl-C stops everything.\n');
});
