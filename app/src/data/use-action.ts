import { useRef, useState } from 'react';
import { useDevice } from '../device/context';
import { messageOf } from './api';

export interface Attempt<Args extends unknown[]> {
  /** Never throws. A second press while it runs does nothing. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last try failed, in words for the user. Show it in a `Notice`. */
  error: string | undefined;
}

/** Something that the user asks for, which takes a moment and can fail. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Attempt<Args> {
  const { network } = useDevice();
  const running = useRef(false);
  const [{ busy, error }, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
    } catch (failure) {
      setState({ busy: false, error: messageOf(failure, network.isOnline()) });
    }
    running.current = false;
  }
  return { run, busy, error };
}
