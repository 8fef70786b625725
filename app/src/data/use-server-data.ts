import { useEffect, useState } from 'react';
import useSWR, { useSWRConfig, type KeyedMutator } from 'swr';
import { messageOf, refusalOf, type Api } from './api';
import { useApi, useOnline } from './app-services';
import { useUserData } from './user-data';

export interface ServerData<T> {
  /** The newest that is known: from the server, or else as this device last saw it. */
  data: T | undefined;
  /** Why it could not be fetched, in words for the user. */
  error: string | undefined;
  /** It no longer exists, or the user may no longer see it. The device's copy has been erased. */
  gone: boolean;
  mutate: KeyedMutator<T>;
}

function isGone(error: unknown): boolean {
  return ['NOT_FOUND', 'FORBIDDEN'].includes(refusalOf(error) ?? '');
}

/** Data that the server owns. It stays readable offline. A key is a path, such as `spaces/ID/tasks`. */
export function useServerData<T>(key: string | null, load: (api: Api) => Promise<T>): ServerData<T> {
  const api = useApi();
  const online = useOnline();
  const { database } = useUserData();
  const [lastSeen, setLastSeen] = useState<{ key: string; value: T | undefined }>();
  const { cache } = useSWRConfig();
  // SWR keeps old data beside an error. If a lost connection replaced the refusal, that data would show again.
  const fetcher = (path: string): Promise<T> =>
    load(api).catch((failure: unknown) => {
      const earlier: unknown = cache.get(path)?.error;
      throw isGone(earlier) ? earlier : failure;
    });
  const { data, error, mutate } = useSWR(key, fetcher, {
    shouldRetryOnError: (failure) => !isGone(failure),
  });
  const gone = isGone(error);

  useEffect(() => {
    if (key === null) return;
    const storing = gone
      ? database.write((writer) => writer.delete('cache', key))
      : data === undefined
        ? database.read((reader) => reader.get<T>('cache', key)).then((value) => setLastSeen({ key, value }))
        : database.write((writer) => writer.put('cache', key, data));
    // The server still has it, so a device with no room just goes without the copy.
    storing.catch(() => undefined);
  }, [database, key, data, gone]);

  const remembered = lastSeen?.key === key ? lastSeen.value : undefined;
  return {
    data: gone ? undefined : data === undefined ? remembered : data,
    error: error && messageOf(error, online),
    gone,
    mutate,
  };
}
