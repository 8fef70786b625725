import type { DataOf, Kind } from '@grief/shared/records/kinds';
import { createSignal, type Signal } from '../signal';
import type { Version } from './changes';
import type { RecordStore } from './store';

export type DraftStatus = 'untouched' | 'saving' | 'saved' | 'failed';

export interface DraftState<K extends Kind> {
  /** It changes if the record turns out to have been written elsewhere too, and this becomes its twin. */
  id: string;
  value: DataOf<K>;
  status: DraftStatus;
}

/** A record that is open for writing. Nothing that arrives from another device changes what it shows. */
export interface Draft<K extends Kind> extends Omit<Signal<DraftState<K>>, 'set'> {
  /** Starts saving at once, so there is no moment at which leaving would lose it. */
  change(fields: Partial<DataOf<K>>): void;
  /** Waits for saving to end, trying again if it had failed. Says whether everything is saved. */
  settle(): Promise<boolean>;
  remove(): Promise<void>;
}

export function openDraft<K extends Kind>(
  store: RecordStore,
  kind: K,
  version: Version,
  value: DataOf<K>,
): Draft<K> {
  const state = createSignal<DraftState<K>>({ id: version.id, value, status: 'untouched' });
  const show = (status: DraftStatus): void => state.set({ id: version.id, value, status });
  let stored = value;
  let saving: Promise<void> | undefined;

  /** What is typed during one save goes into the next. */
  async function saveLatest(): Promise<void> {
    try {
      while (stored !== value) {
        const latest = value;
        version = await store.save(kind, version, latest);
        stored = latest;
      }
      show('saved');
    } catch {
      show('failed');
    }
    saving = undefined;
  }

  async function settle(): Promise<boolean> {
    if (stored !== value) await (saving ??= saveLatest());
    return stored === value;
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    change(fields) {
      value = { ...value, ...fields };
      show(state.get().status === 'failed' ? 'failed' : 'saving');
      void settle();
    },
    settle,
    async remove() {
      await saving;
      if (version.revs.length > 0) version = await store.save(kind, version, null);
      stored = value;
      show('untouched');
    },
  };
}
