/** How often someone who is waiting hears that they are not forgotten. */
export const PROGRESS_MS = 2000;
export const PENDING = Symbol('pending');

/** What `work` gives, or PENDING after `ms`. An abort is heeded even if the work ignores it. */
export function within<T>(ms: number, work: Promise<T>, signal?: AbortSignal): Promise<T | typeof PENDING> {
  const over = new AbortController();
  let timer: NodeJS.Timeout;
  return new Promise<T | typeof PENDING>((resolve, reject) => {
    work.then(resolve, reject);
    signal?.throwIfAborted();
    timer = setTimeout(resolve, Math.max(ms, 0), PENDING);
    signal?.addEventListener('abort', () => reject(signal.reason), { signal: over.signal });
  }).finally(() => {
    clearTimeout(timer);
    over.abort();
  });
}
