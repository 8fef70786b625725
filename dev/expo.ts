import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { copyVendorFiles } from '../app/vendor-files';

const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs Expo's command line on the dev entry, with the app's own page around it. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv, output: 'inherit' | 'ignore'): ChildProcess {
  // Expo takes its public folder only from inside the project.
  cpSync(new URL('../app/public', import.meta.url), new URL('public', import.meta.url), { recursive: true });
  copyVendorFiles(join(import.meta.dirname, 'public'));
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: import.meta.dirname,
    stdio: ['ignore', output, 'inherit'],
    env: { ...process.env, ...OFFLINE, ...env },
  });
}
