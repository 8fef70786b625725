import { oneAtATime } from '@grief/shared/in-turn';
import { useState } from 'react';
import { useDevice } from '../device/context';
import { messageOf } from './api';
import type { ServerData } from './use-server-data';

/** With a weak signal a request can hang for minutes, and all that time the edit would look saved. */
const PATIENCE_MS = 20_000;

interface Edit<T> {
  /** The data as it will be. It may be given data that has the change already. */
  show(data: T): T;
  send(options: { signal: AbortSignal }): Promise<unknown>;
}

interface Editable<T> extends ServerData<T> {
  /** Never throws. Gives whether the server took it. */
  edit(edit: Edit<T>): Promise<boolean>;
  /** Why the last edit was taken back. Show it in a `Notice`, since the toast goes. */
  refusal: string | undefined;
}

/**
 * Edits that show at once, and roll back with a toast if they are refused. They lie over the server's data until
 * it answers, so a relative's change arriving meanwhile hides none, and none reaches the offline copy unsaved.
 */
export function useEdits<T>(source: ServerData<T>): Editable<T> {
  const { toast, network } = useDevice();
  const [inTurn] = useState(oneAtATime);
  const [waiting, setWaiting] = useState<Edit<T>[]>([]);
  const [refusal, setRefusal] = useState<string>();

  async function edit(change: Edit<T>): Promise<boolean> {
    setRefusal(undefined);
    setWaiting((all) => [...all, change]);
    try {
      await inTurn(() => change.send({ signal: AbortSignal.timeout(PATIENCE_MS) }));
      await source.mutate((data = source.data) => data && change.show(data));
      return true;
    } catch (error) {
      const message = messageOf(error, network.isOnline());
      setRefusal(message);
      toast(message);
      void source.mutate();
      return false;
    } finally {
      setWaiting((all) => all.filter((each) => each !== change));
    }
  }

  const data = source.data && waiting.reduce<T>((shown, { show }) => show(shown), source.data);
  return { ...source, data, edit, refusal };
}
