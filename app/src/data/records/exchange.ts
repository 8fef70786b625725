import {
  MAX_MUTATIONS,
  MAX_RECORD_LENGTH,
  TOO_LONG,
  type Mutation,
  type Result,
  type Row,
  type SyncReply,
  type SyncRequest,
} from '@grief/shared/contract/sync';
import type { Writer } from '../../device/abilities/database';
import { inOrder, keyOf, putChange, type Change } from './changes';
import type { RecordStore } from './store';

type Position = Pick<SyncRequest, 'cursor' | 'seen'>;
export type Send = (request: Omit<SyncRequest, 'userId'>) => Promise<SyncReply>;

const START: Position = { cursor: 0, seen: null };

interface Exchanged {
  /** Whether another exchange has work to do straight away. */
  more: boolean;
  pulled: number;
  remaining: number;
  deleteRefused: boolean;
}

/** Drafts are frozen only when nothing is under way, so each knows what became of the one before it. */
async function readOutbox(writer: Writer): Promise<{ outbox: Change[]; draftsWait: boolean }> {
  const changes = inOrder(await writer.all<Change>('changes'));
  const unanswered = changes.filter(({ state }) => state === 'sent');
  const drafts = changes.filter(({ state }) => state === 'draft');
  if (unanswered.length > 0) return { outbox: unanswered, draftsWait: drafts.length > 0 };
  const frozen = drafts.map((draft): Change =>
    JSON.stringify(draft.data).length > MAX_RECORD_LENGTH
      ? { ...draft, state: 'parked', problem: TOO_LONG }
      : { ...draft, state: 'sent' },
  );
  await Promise.all(frozen.map((change) => putChange(writer, change)));
  return { outbox: frozen.filter(({ state }) => state === 'sent'), draftsWait: false };
}

function firstBatch(outbox: Change[]): Mutation[] {
  let length = 0;
  return outbox
    .slice(0, MAX_MUTATIONS)
    .filter(({ data }) => (length += JSON.stringify(data).length) <= MAX_RECORD_LENGTH)
    .map(({ mid, id, kind, base, data }) => ({ mid, id, kind, base, data }));
}

function putCopy(writer: Writer, row: Row): Promise<void> {
  return writer.put('copies', keyOf(row.kind, row.id), row);
}

async function storeResults(writer: Writer, results: Result[]): Promise<void> {
  const changes = results.length > 0 ? await writer.all<Change>('changes') : [];
  for (const result of results) {
    const sent = changes.find(({ mid }) => mid === result.mid);
    if (!sent) continue;
    const later = changes.filter(({ base, state }) => state !== 'sent' && base.includes(sent.mid));
    await writer.delete('changes', keyOf(sent.kind, sent.mid));

    if (result.status === 'invalid') {
      if (later.length === 0) await putChange(writer, { ...sent, state: 'parked', problem: result.problem });
      // Refused revisions would in time crowd out the one that the server knows.
      for (const draft of later) await putChange(writer, { ...draft, base: sent.base });
      continue;
    }
    await putCopy(writer, result.row);
    if (result.row.id === sent.id) continue;
    for (const draft of later) await putChange(writer, { ...draft, id: result.row.id });
  }
}

/** A deletion makes room in an account that was full, so whatever was refused is worth sending again. */
async function retryParked(writer: Writer): Promise<void> {
  for (const change of await writer.all<Change>('changes'))
    if (change.state === 'parked') await putChange(writer, { ...change, state: 'draft' });
}

/** The server has lost things that this device has seen. Every copy goes back to it, ahead of newer changes. */
async function startOver(writer: Writer): Promise<void> {
  for (const { id, kind, revs, data } of await writer.all<Row>('copies')) {
    const [mid = id, ...base] = revs;
    await putChange(writer, { mid, id, kind, base, data, state: 'sent', order: 0 });
    await writer.delete('copies', keyOf(kind, id));
  }
  await writer.put('sync', 'position', START);
}

/** One request: sends a batch of changes and stores a page of the server's. Only one may run at a time. */
export async function exchange(store: RecordStore, send: Send): Promise<Exchanged> {
  const { outbox, draftsWait, position } = await store.write(async (writer) => ({
    ...(await readOutbox(writer)),
    position: (await writer.get<Position>('sync', 'position')) ?? START,
  }));
  const mutations = firstBatch(outbox);
  const reply = await send({ ...position, mutations });
  if (reply.reset) {
    await store.write(startOver);
    return { more: true, pulled: 0, remaining: 0, deleteRefused: false };
  }

  const { results, rows, cursor, head, remaining } = reply;
  await store.write(async (writer) => {
    await storeResults(writer, results);
    if (mutations.some(({ data }) => data === null)) await retryParked(writer);
    await Promise.all(rows.map((row) => putCopy(writer, row)));
    await writer.put('sync', 'position', { cursor, seen: head });
  });
  return {
    more: remaining > 0 || outbox.length > results.length || draftsWait,
    pulled: rows.length,
    remaining,
    deleteRefused: results.some(({ status }) => status === 'deleteRefused'),
  };
}
