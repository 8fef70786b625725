import { HEARTBEAT_MS } from '@grief/shared/contract/spaces';
import type { Api } from '../../data/api';
import type { News } from '../../data/live';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const LONGEST_WAIT_MS = 15_000;

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, signal.aborted ? 0 : ms);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}

/** Reads one stream until it ends, fails or falls silent. Gives whether it ever connected. */
async function readStream(api: Api, hear: (news: News) => void, signal: AbortSignal): Promise<boolean> {
  const request = new AbortController();
  const hangUp = (): void => request.abort();
  signal.addEventListener('abort', hangUp);
  let watchdog = setTimeout(hangUp, SILENCE_MS);
  let connected = false;
  try {
    for await (const hints of await api.spaces.events(undefined, { signal: request.signal })) {
      clearTimeout(watchdog);
      watchdog = setTimeout(hangUp, SILENCE_MS);
      if (!connected) hear(null);
      connected = true;
      hints.forEach((hint) => hear(hint));
    }
  } catch {
    // However it ended, the remedy is to connect again.
  }
  clearTimeout(watchdog);
  signal.removeEventListener('abort', hangUp);
  return connected;
}

/** Keeps a stream open until `signal` aborts. The waits vary, so that devices do not all come back at once. */
export async function followEvents(api: Api, hear: (news: News) => void, signal: AbortSignal): Promise<void> {
  for (let failures = 0; !signal.aborted;) {
    failures = (await readStream(api, hear, signal)) ? 0 : failures + 1;
    await pause(Math.min(1000 * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random()), signal);
  }
}
