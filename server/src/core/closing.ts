import type { FastifyInstance } from 'fastify';

/** How long requests have to finish once the server is stopping. */
const PATIENCE_MS = 5000;
const CHECK_MS = 25;

/** Makes closing wait for requests, and not for connections, which browsers hold open before and after using them. */
export function closePromptly(http: FastifyInstance): void {
  let unanswered = 0;
  http.server.on('request', (_request, response) => {
    unanswered++;
    response.once('close', () => unanswered--);
  });

  let watch: NodeJS.Timeout | undefined;
  http.addHook('preClose', async () => {
    const giveUpAt = performance.now() + PATIENCE_MS;
    watch = setInterval(() => {
      if (unanswered > 0 && performance.now() < giveUpAt) return;
      if (unanswered > 0) http.log.warn({ unanswered }, 'requests were cut off');
      http.server.closeAllConnections();
    }, CHECK_MS);
  });
  http.addHook('onClose', async () => clearInterval(watch));
}
