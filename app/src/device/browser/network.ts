import type { Network } from '../types';

const RECHECK_MS = 3000;
const PATIENCE_MS = 15_000;

let online = navigator.onLine;
let recheck: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function update(serverAnswered: boolean): void {
  if (online === (navigator.onLine || serverAnswered)) return;
  online = !online;
  listeners.forEach((listener) => listener());
}

/**
 * A browser says "offline" when it finds no network adapter. It can be wrong, as behind some VPNs or when the server
 * is on this computer, and nothing would then be backed up. So for as long as it says so, the server is asked.
 */
async function askServer(): Promise<void> {
  if (navigator.onLine) return update(false);
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const answer = await fetch('/api/health', { method: 'HEAD', cache: 'no-store', signal }).catch(() => null);
  update(answer !== null);
  clearTimeout(recheck);
  recheck = setTimeout(askServer, RECHECK_MS);
}

function hearBrowser(): void {
  update(false);
  void askServer();
}
addEventListener('online', hearBrowser);
addEventListener('offline', hearBrowser);
hearBrowser();

export const network: Network = {
  fetch: (url, init) =>
    fetch(url, { ...init, credentials: 'include' }).catch(async (failure: unknown) => {
      // Whoever catches this goes on to ask whether the device is offline.
      if (online && !init?.signal?.aborted) await askServer();
      throw failure;
    }),
  isOnline: () => online,
  subscribe(onChange) {
    listeners.add(onChange);
    return () => listeners.delete(onChange);
  },
};
