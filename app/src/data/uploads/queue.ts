import { oneAtATime } from '@grief/shared/in-turn';
import type { LocalDatabase, Writer } from '../../device/abilities/database';
import type { Bytes } from '../../device/abilities/photos';
import type { Device } from '../../device/types';
import { messageOf, PlainError, type Api } from '../api';
import type { Session } from '../session';
import { createSignal, type Signal } from '../signal';
import { sendFile, type FileLabel } from './send-file';

/** One sort of thing that is uploaded, such as a memory. Each has a queue of its own. */
export interface UploadKind<Details> {
  name: string;
  /** Tells the server what the file is for, once it has arrived. It may be called more than once. */
  finish(api: Api, details: Details): Promise<unknown>;
  /** The key of the list that will show it, which is fetched before it leaves the queue. */
  refreshes?(details: Details): string;
}

interface Waiting<Details> {
  id: string;
  details: Details;
  /** Null where there are only words to send. */
  file: FileLabel | null;
  /** It belongs to a form that is not saved yet, so it must not leave the device. */
  held?: boolean;
  queuedAt: number;
}

interface Attempt {
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  /** Why the last try failed, in words for the user. */
  error?: string;
}

export type Upload<Details> = Waiting<Details> & Attempt;

export interface UploadQueue<Details> extends Omit<Signal<Upload<Details>[]>, 'set'> {
  /** Resolves once it is safe on this device. Unless held, it is sent from there, now or whenever it can be. */
  add(upload: Omit<Waiting<Details>, 'queuedAt'>, bytes?: Bytes): Promise<void>;
  /** Sends all that is waiting, oldest first. One that fails does not hold up the rest. Never throws. */
  retry(): Promise<void>;
  /** Retries, with these held ones too. Any that has not gone when the app is closed is held again. */
  sendHeld(ids: string[]): Promise<void>;
  /** Stops holding one for good. Resolves once that is safe on this device. */
  release(id: string): Promise<void>;
  /** Erases one, and cuts it off if it is on its way. */
  discard(id: string): Promise<void>;
  bytesOf(id: string): Promise<Bytes | undefined>;
  /** Reads the queue again, for when another tab has changed it. */
  reload(): Promise<void>;
}

interface Surroundings {
  device: Device;
  session: Session;
  userId: string;
  database: LocalDatabase;
  refresh(key: string): Promise<unknown>;
}

export function createUploadQueue<Details>(
  kind: UploadKind<Details>,
  { device, session, userId, database, refresh }: Surroundings,
): UploadQueue<Details> {
  const uploads = createSignal<Upload<Details>[]>([]);
  const attempts = new Map<string, Attempt>();
  /** Files that set off from memory while they were still being stored. */
  const headStarts = new Map<string, Promise<void>>();
  const underWay = new Map<string, AbortController>();
  const letThrough = new Set<string>();
  const inTurn = oneAtATime();
  const keyOf = (id: string): string => `${kind.name}/${id}`;
  let waiting: Waiting<Details>[] = [];
  /** Shared until it begins, or thirty photos added together would each be tried thirty times. */
  let nextRound: Promise<void> | undefined;

  const show = (): void => uploads.set(waiting.map((upload) => ({ ...upload, ...attempts.get(upload.id) })));

  const bytesOf = (id: string): Promise<Bytes | undefined> =>
    database.read((reader) => reader.get('bytes', keyOf(id)));

  function note(id: string, attempt: Attempt): void {
    attempts.set(id, attempt);
    show();
  }

  async function reload(): Promise<void> {
    const stored = await database.read((reader) => reader.all<Waiting<Details>>('uploads', keyOf('')));
    waiting = stored
      .map((upload) => (letThrough.has(upload.id) ? { ...upload, held: false } : upload))
      .sort((a, b) => a.queuedAt - b.queuedAt);
    show();
  }

  async function store(work: (writer: Writer) => Promise<void>): Promise<void> {
    await database.write(work).catch(() => {
      throw new PlainError(
        `There isn't room for this on your ${device.noun}. Please free some space and try again.`,
      );
    });
    device.tabs?.tell('uploads');
    await reload();
    void retry();
  }

  async function discard(id: string): Promise<void> {
    underWay.get(id)?.abort();
    await database.write(async (writer) => {
      await writer.delete('uploads', keyOf(id));
      await writer.delete('bytes', keyOf(id));
    });
    attempts.delete(id);
    device.tabs?.tell('uploads');
    await reload();
  }

  const isSignedIn = (): boolean => session.get().profile?.id === userId;

  /** While one is being sent, another may be discarded, or someone else may sign in. */
  function isWanted(id: string): boolean {
    return isSignedIn() && waiting.some((upload) => upload.id === id);
  }

  function sendBytes(id: string, file: FileLabel, bytes: Bytes): Promise<void> {
    const stop = new AbortController();
    underWay.set(id, stop);
    const sending = sendFile(device, session, file, bytes, (progress) => note(id, { progress }), stop);
    return sending.finally(() => underWay.delete(id));
  }

  async function sendStored(id: string, file: FileLabel | null): Promise<void> {
    note(id, { progress: 0 });
    const bytes = await bytesOf(id);
    if (file && bytes && isWanted(id)) await sendBytes(id, file, bytes);
  }

  /** Only into an empty queue, so that of many files just one is in memory. */
  function startEarly(id: string, file: FileLabel, bytes: Bytes): void {
    if (waiting.some(({ held }) => !held) || !device.network.isOnline() || !isSignedIn()) return;
    const sending = sendBytes(id, file, bytes);
    sending.catch(() => headStarts.delete(id));
    headStarts.set(id, sending);
  }

  async function send({ id, file, details }: Waiting<Details>): Promise<void> {
    await (headStarts.get(id) ?? sendStored(id, file)).finally(() => headStarts.delete(id));
    if (!isWanted(id)) return;
    await kind.finish(session.api, details);
    if (kind.refreshes) await refresh(kind.refreshes(details));
    await discard(id);
  }

  async function sendAll(): Promise<void> {
    await reload();
    for (const upload of waiting.filter(({ held }) => !held)) {
      if (!device.network.isOnline()) return;
      await send(upload).catch((failure: unknown) => note(upload.id, { error: messageOf(failure, true) }));
    }
  }

  function retry(): Promise<void> {
    nextRound ??= inTurn(() => {
      nextRound = undefined;
      return device.tabs?.takeTurn(keyOf('uploads'), sendAll) ?? sendAll();
    });
    // A queue that cannot be read has been erased by signing out.
    return nextRound.catch(() => undefined);
  }

  return {
    get: uploads.get,
    subscribe: uploads.subscribe,
    retry,
    discard,
    bytesOf,
    reload: () => reload().catch(() => undefined),
    sendHeld(ids) {
      for (const id of ids) letThrough.add(id);
      return retry();
    },
    release: (id) =>
      store(async (writer) => {
        const upload = await writer.get<Waiting<Details>>('uploads', keyOf(id));
        if (upload?.held) await writer.put('uploads', keyOf(id), { ...upload, held: false });
      }),
    add(upload, bytes) {
      if (upload.file && bytes && !upload.held) startEarly(upload.id, upload.file, bytes);
      const storing = store(async (writer) => {
        await writer.put('uploads', keyOf(upload.id), { ...upload, queuedAt: Date.now() });
        if (bytes) await writer.put('bytes', keyOf(upload.id), bytes);
      });
      storing.catch(() => headStarts.delete(upload.id));
      return storing;
    },
  };
}
