import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** It waits, so that storing the whole app does not slow the first screen. */
const REGISTER = `addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js'), 1500));`;

/** Makes a web export open offline. It stores the app's own files, and never anything from the API. */
export async function addServiceWorker(webRoot: string): Promise<void> {
  const page = join(webRoot, 'index.html');
  await writeFile(join(webRoot, 'offline.js'), REGISTER);
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', '<script src="/offline.js" defer></script></body>'),
  );
  await generateSW({
    globDirectory: webRoot,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,ico,webmanifest}'],
    // The PDF viewer, the HEIC decoder and the map are large, and few people need them.
    globIgnores: ['vendor/**', '**/{heic,draw-map}*.js'],
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    swDest: join(webRoot, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|m|\.well-known)\//],
    // A new version waits until every tab has closed, so that an open one never loses the files it needs.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
}
