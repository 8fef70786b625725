import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useDevice } from '../../device/context';
import { useSession } from '../app-services';
import { onForeground } from '../foreground';
import { useSignal } from '../signal';
import { useProfile, useUserData, type UserData } from '../user-data';
import { createUploadQueue, type Upload, type UploadKind, type UploadQueue } from './queue';

/** A user's queues last as long as their sign-in, whichever screens come and go. A phone's database lasts longer. */
const queues = new WeakMap<UserData, Record<string, unknown>>();

export function useQueue<Details>(kind: UploadKind<Details>): UploadQueue<Details> {
  const data = useUserData();
  const surroundings = {
    database: data.database,
    device: useDevice(),
    session: useSession(),
    userId: useProfile().id,
    refresh: useSWRConfig().mutate,
  };
  const own = queues.get(data) ?? {};
  queues.set(data, own);
  return (own[kind.name] ??= createUploadQueue(kind, surroundings)) as UploadQueue<Details>;
}

/** What is waiting to be sent, oldest first. */
export function useUploads<Details>(
  kind: UploadKind<Details>,
): UploadQueue<Details> & { uploads: Upload<Details>[] } {
  const queue = useQueue(kind);
  useEffect(() => void queue.reload(), [queue]);
  return { ...queue, uploads: useSignal(queue) };
}

/** Sends what is waiting when the app opens, comes back into view or finds a connection. */
export function useResumeUploads<Details>(kind: UploadKind<Details>): void {
  const { network, tabs } = useDevice();
  const { retry, reload } = useQueue(kind);
  useEffect(() => {
    const stops = [onForeground(retry), network.subscribe(retry), tabs?.listen('uploads', reload)];
    void retry();
    return () => stops.forEach((stop) => stop?.());
  }, [network, tabs, retry, reload]);
}
