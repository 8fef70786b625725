import { runCommand } from '@grief/server/config';
import { serveUntilStopped } from '@grief/server/server';
import { createDevServer, devConfig } from './server';

await runCommand(async () => serveUntilStopped(await createDevServer(devConfig())));
