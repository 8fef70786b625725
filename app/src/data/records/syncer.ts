import { oneAtATime } from '@grief/shared/in-turn';
import type { Device } from '../../device/types';
import { createSignal, type Signal } from '../signal';
import type { Change } from './changes';
import { exchange, type Send } from './exchange';
import type { RecordStore } from './store';

const AFTER_SAVE_MS = 1500;
const IDLE_MS = 30_000;

export interface SyncStatus {
  /** Whether this device has had everything that the server holds since the app opened. */
  caughtUp: boolean;
  /** From 0 to 1, while a long pull is under way or a device's first one is held up. */
  progress?: number;
}

/** Decides when to sync: soon after a save, now and then when idle, and less and less often while it fails. */
export interface Syncer {
  status: Signal<SyncStatus>;
  /** Never throws: what could not be sent stays queued. */
  syncNow(): Promise<void>;
  start(): () => void;
}

export function createSyncer(
  store: RecordStore,
  { tabs, network, toast }: Pick<Device, 'tabs' | 'network' | 'toast'>,
  send: Send,
): Syncer {
  const status = createSignal<SyncStatus>({ caughtUp: false });
  const inTurn = oneAtATime();
  let next: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;
  let phase: 'new' | 'started' | 'stopped' = 'new';
  let failures = 0;
  let holdsNothing = false;

  function cancel(): void {
    clearTimeout(next?.timer);
    next = undefined;
  }

  function syncWithin(ms: number): void {
    const at = performance.now() + ms;
    if (phase !== 'started' || (next && next.at <= at)) return;
    cancel();
    next = { at, timer: setTimeout(syncNow, ms) };
  }

  const sendUnlessStopped: Send = async (request) => {
    // Someone else may have signed in, and this user's words must not travel under their name.
    if (phase === 'stopped') throw new Error('Syncing has stopped');
    holdsNothing = request.cursor === 0 && request.mutations.length === 0;
    return send(request);
  };

  async function drain(): Promise<void> {
    for (let total = 0, more = true; more;) {
      const done = await exchange(store, sendUnlessStopped);
      if (done.deleteRefused)
        toast('Something you deleted was changed on another device, so it has been kept.');
      total += done.pulled;
      more = done.more;
      if (done.remaining > 0) status.set({ caughtUp: false, progress: total / (total + done.remaining) });
    }
    if (!status.get().caughtUp) status.set({ caughtUp: true });
    const waiting = await store.write((writer) => writer.all<Change>('changes'));
    syncWithin(waiting.some(({ state }) => state === 'draft') ? AFTER_SAVE_MS : IDLE_MS);
  }

  async function syncNow(): Promise<void> {
    cancel();
    if (!network.isOnline()) return syncWithin(IDLE_MS);
    try {
      await (tabs?.takeTurn('sync', drain) ?? inTurn(drain));
      failures = 0;
    } catch {
      // On a new device, empty lists with no word of why would look as if the writing had gone.
      if (holdsNothing && !status.get().caughtUp) status.set({ caughtUp: false, progress: 0 });
      syncWithin(Math.min(1000 * 2 ** failures++, 2 * IDLE_MS) * (0.5 + Math.random()));
    }
  }

  return {
    status,
    syncNow,
    start() {
      phase = 'started';
      const stopListening = store.onSave(() => failures === 0 && syncWithin(AFTER_SAVE_MS));
      return () => {
        phase = 'stopped';
        stopListening();
        cancel();
      };
    },
  };
}
