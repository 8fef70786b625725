import type { Network } from '../types';

export const network: Network = {
  fetch: (url, init) => fetch(url, { ...init, credentials: 'include' }),
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, onChange, { signal: listening.signal });
    return () => listening.abort();
  },
};
