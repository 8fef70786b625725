import { readConfig } from '@grief/server/config';
import { createServer, serveUntilStopped } from '@grief/server/server';
import pino from 'pino';
import { standInPorts } from '../stand-ins/ports';

const { settings, mailFile, logFile } = JSON.parse(process.argv[2]);
const log = pino(pino.destination({ dest: logFile, sync: true }));
await serveUntilStopped(await createServer(readConfig(settings, {}), standInPorts(mailFile), log));
process.on('disconnect', () => process.exit());
process.send('listening');
