import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config';
import type { Services } from '../../core/services';

/** The build names these after their contents. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

/** Scripts come only from this server, and the page may talk to no other host but the map's. */
function contentPolicy({ MAP_STYLE_URL, MAP_DARK_STYLE_URL = MAP_STYLE_URL }: Config): string {
  const maps = new Set([MAP_STYLE_URL, MAP_DARK_STYLE_URL].map((style) => new URL(style).origin));
  return [
    "default-src 'self'",
    // Scanned PDFs are decoded in WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles as it runs.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    "worker-src 'self' blob:",
    `connect-src 'self' blob: data: ${[...maps].join(' ')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built web app. Any address that a browser opens gets the app, which knows its own screens. */
export async function webPlugin(http: FastifyInstance, { config }: Services): Promise<void> {
  if (config.APP_URL || !existsSync(config.WEB_DIR)) return;
  const policy = contentPolicy(config);
  http.addHook('onSend', async ({ url }, reply) => {
    const forever = NEVER_CHANGES.test(url) && reply.statusCode < 400;
    reply
      .header('content-security-policy', policy)
      .header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await http.register(files, { root: resolve(config.WEB_DIR), preCompressed: true, cacheControl: false });
  http.setNotFoundHandler(({ url, method }, reply) => {
    const isScreen = method === 'GET' && /^[^.?]*(\?|$)/.test(url) && !NEVER_CHANGES.test(url);
    return isScreen ? reply.code(200).sendFile('index.html') : reply.code(404).send();
  });
}
