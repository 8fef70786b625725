import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { addServiceWorker } from './service-worker';
import { copyVendorFiles } from './vendor-files';

const WEB_ROOT = join(import.meta.dirname, 'dist');
const SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

/** Done once here, at the highest setting, so that the server only has to send the result. */
async function compress(file: string): Promise<void> {
  const contents = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(contents));
  await writeFile(`${file}.gz`, await promisify(gzip)(contents));
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  env: { ...process.env, ...SETTINGS },
});
copyVendorFiles(WEB_ROOT);
await addServiceWorker(WEB_ROOT);
const files = await readdir(WEB_ROOT, { recursive: true });
await Promise.all(
  files.filter((file) => /\.(m?js|css|html|ttf)$/.test(file)).map((file) => compress(join(WEB_ROOT, file))),
);
