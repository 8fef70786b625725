import { randomUUID } from 'node:crypto';
import { oneAtATime } from '@grief/shared/in-turn';
import { fromPlainText } from '@grief/shared/rich-text';
import { openDraft } from '../../app/src/data/records/draft';
import { createRecordStore } from '../../app/src/data/records/store';
import { createSyncer } from '../../app/src/data/records/syncer';
import { memoryDatabase } from '../stand-ins/memory-database';
import { entry, wordsIn } from './writing';

/** The app's own sync engine in each tab of one device. Replace `link.send` to spoil its network. */
export function createDevice(user, tabCount = 1) {
  const database = memoryDatabase();
  const deliver = (request) => user.api.sync({ ...request, userId: user.id });
  const link = { deliver, send: deliver };
  const inTurn = oneAtATime();
  const ears = [];
  const toasts = [];

  const tabs = Array.from({ length: tabCount }, (_, self) => {
    const others = {
      tell: (_topic, message) => ears.forEach((hear, index) => index !== self && hear(message)),
      listen: (_topic, hear) => (ears[self] = hear),
      takeTurn: (_name, work) => inTurn(work),
    };
    const store = createRecordStore(user.id, database, others);
    const device = { tabs: others, network: { isOnline: () => true }, toast: (text) => toasts.push(text) };
    const syncer = createSyncer(store, device, (request) => link.send(request));

    /** An editor on a saved entry, or on a new one. */
    function edit(from = { id: randomUUID(), revs: [], data: entry('') }) {
      const draft = openDraft(store, 'journalEntry', from, from.data);
      const text = () => wordsIn(draft.get().value);
      function type(words) {
        draft.change({ body: fromPlainText(`${text()} ${words}`.trim()) });
        return draft.settle();
      }
      return { ...draft, text, type };
    }

    return {
      store,
      link,
      toasts,
      database,
      edit,
      status: syncer.status,
      sync: syncer.syncNow,
      start: syncer.start,
      editFirst: async () => edit((await store.list('journalEntry'))[0]),
      words: async (kind = 'journalEntry') =>
        (await store.list(kind)).map(({ data }) => wordsIn(data)).sort(),
    };
  });
  return tabs;
}

const COLUMNS = {
  records: 'user_id, id, kind, revs, seq, twin, data',
  sync_heads: 'user_id, seq, used_bytes',
  sync_log: 'user_id, tag, seq, seen',
  sync_receipts: 'user_id, mid, record_id, seq, seen',
};

/** Copies what the server holds for one user, and gives a function that puts it all back as it was. */
export async function backUp({ pool }, user) {
  const copies = await Promise.all(
    Object.entries(COLUMNS).map(async ([table, columns]) => {
      const { rows } = await pool.query(
        `select json_agg(t)::text as json from ${table} t where user_id = $1`,
        [user.id],
      );
      return { table, columns, json: rows[0].json };
    }),
  );
  return async () => {
    for (const { table, columns, json } of copies) {
      await pool.query(`delete from ${table} where user_id = $1`, [user.id]);
      const source = `json_populate_recordset(null::${table}, $1)`;
      await pool.query(`insert into ${table} (${columns}) select ${columns} from ${source}`, [json]);
    }
  };
}
