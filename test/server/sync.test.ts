import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { ALLOWANCE_BYTES } from '../../server/src/features/sync/allowance';
import { MOST_REMEMBERED, trimLog } from '../../server/src/features/sync/log';
import { saveRecords } from '../support/clients';
import { startServer } from '../support/server';
import { backUp, createDevice } from '../support/sync-devices';
import { checkIn, entry, onServer, wordsOnServer } from '../support/writing';

const server = await startServer();
afterAll(server.close);

/** Two devices that both hold one entry, "Monday". */
async function pair() {
  const user = await server.signUp();
  await saveRecords(user, 'journalEntry', [entry('Monday')]);
  const [[phone], [laptop, secondTab]] = [createDevice(user), createDevice(user, 2)];
  const syncBoth = async () => {
    for (const device of [phone, laptop, phone]) await device.sync();
  };
  await syncBoth();
  return { user, phone, laptop, secondTab, syncBoth };
}

const mutation = (kind, { id = randomUUID(), ...data }) => ({ mid: randomUUID(), id, kind, base: [], data });
const push = (user, mutations, cursor = 0) =>
  user.api.sync({ userId: user.id, cursor, seen: null, mutations });

test('lines added on two devices both survive, and further typing follows the twin', async () => {
  const { phone, laptop, syncBoth } = await pair();
  const [onPhone, onLaptop] = [await phone.editFirst(), await laptop.editFirst()];
  await onPhone.type('rain');
  await onLaptop.type('sun');
  await syncBoth();
  await onLaptop.type('later');
  await syncBoth();

  expect(await phone.words()).toEqual(['Monday rain', 'Monday sun later']);
  const twins = (await phone.store.list('journalEntry')).filter(({ twin }) => twin);
  expect(twins).toMatchObject([{ id: onLaptop.get().id }]);
});

test('lines added in two tabs can both be read before there is a network', async () => {
  const { phone, laptop, secondTab, syncBoth } = await pair();
  await (await laptop.editFirst()).type('was');
  const [first, second] = [await laptop.editFirst(), await secondTab.editFirst()];
  await first.type('wet');
  await second.type('long');
  expect(await laptop.words()).toEqual(['Monday was long', 'Monday was wet']);
  await syncBoth();
  expect(await phone.words()).toEqual(['Monday was long', 'Monday was wet']);
});

test('opening a stale copy and typing nothing lets the newer text stand', async () => {
  const { phone, laptop, syncBoth } = await pair();
  await (await phone.editFirst()).type('evening');
  await phone.sync();
  const stale = await laptop.editFirst();
  await stale.settle();
  await syncBoth();
  expect(await laptop.words()).toEqual(['Monday evening']);
  expect(stale.text()).toBe('Monday');
});

test('a deleted entry stays deleted, and its words are nowhere', async () => {
  const { user, phone, laptop, syncBoth } = await pair();
  await (await phone.editFirst()).remove();
  await syncBoth();
  expect(await laptop.words()).toEqual([]);
  const copies = await laptop.database.read((reader) => reader.all('copies'));
  expect(JSON.stringify([copies, await push(user, [])])).not.toContain('Monday');
});

test.each(['delete', 'edit'])(
  'an edit outlives a delete made elsewhere, when the %s arrives first',
  async (first) => {
    const { phone, laptop, syncBoth } = await pair();
    await (await phone.editFirst()).remove();
    await (await laptop.editFirst()).type('mattered');
    if (first === 'edit') await laptop.sync();
    await syncBoth();
    expect(await phone.words()).toEqual(['Monday mattered']);
    expect(phone.toasts).toHaveLength(first === 'edit' ? 1 : 0);
  },
);

test('a response lost after the commit, and more typing, give one entry with all the words', async () => {
  const { user, phone } = await pair();
  const editor = await phone.editFirst();
  await editor.type('I miss');
  phone.link.send = (request) => phone.link.deliver(request).then(() => Promise.reject(new Error('lost')));
  await phone.sync();
  await editor.type('you');
  phone.link.send = phone.link.deliver;
  await phone.sync();
  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Monday I miss you']);
});

const remembered = (user) =>
  Promise.all(
    ['syncLog', 'syncReceipts'].map(
      async (table) =>
        (await server.db.selectFrom(table).select('seq').where('userId', '=', user.id).execute()).length,
    ),
  );

test('receipts do not pile up, yet a lost response or a late request is harmless after any amount of writing', async () => {
  const { user, phone, laptop } = await pair();
  const requests = [];
  await (await phone.editFirst()).type('rain');
  phone.link.send = (request) => (
    requests.push(request),
    phone.link.deliver(request).then(() => Promise.reject(new Error('lost')))
  );
  await phone.sync();

  await laptop.sync();
  const editor = await laptop.editFirst();
  const counts = [];
  // More revisions than a row remembers, so that only its receipt can tell that the phone's change has been here.
  for (let round = 0; round < 25; round++) {
    await editor.type('on');
    await laptop.sync();
    counts.push(await remembered(user));
  }
  expect(counts.at(-1)).toEqual(counts[0]);

  await trimLog(server.db);
  phone.link.send = phone.link.deliver;
  await phone.sync();
  await phone.sync();
  await phone.link.deliver(requests[0]);
  expect(await wordsOnServer(user, 'journalEntry')).toEqual([editor.text()]);
  expect(await phone.words()).toEqual([editor.text()]);
});

test('what is never acknowledged is bounded, and a device that was forgotten loses nothing', async () => {
  const { user, phone } = await pair();
  const many = `select $1, gen_random_uuid(), n + 1 from generate_series(1, ${MOST_REMEMBERED}) as n`;
  await server.pool.query(
    `with tags as (insert into sync_log (user_id, tag, seq) ${many} returning *)
    insert into sync_receipts (user_id, mid, record_id, seq) select user_id, tag, tag, seq from tags`,
    [user.id],
  );
  await trimLog(server.db);
  expect(await remembered(user)).toEqual([MOST_REMEMBERED, MOST_REMEMBERED]);
  await (await phone.editFirst()).type('still');
  await phone.sync();
  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Monday still']);
});

test('an entry that is refused many times while it is typed in is still one entry', async () => {
  const { user, phone } = await pair();
  const editor = await phone.editFirst();
  editor.change({ title: 'x'.repeat(121) });
  await editor.settle();
  phone.link.send = (request) => phone.link.deliver(request).finally(() => editor.type('on'));
  for (let round = 0; round < 25; round++) await phone.sync();
  editor.change({ title: 'Short' });
  await editor.settle();
  await phone.sync();
  expect(await onServer(user, 'journalEntry')).toMatchObject([{ title: 'Short' }]);
});

test('of two check-ins for one day the later stands, and the other note becomes an entry', async () => {
  const { user, phone, laptop, syncBoth } = await pair();
  const { id, ...day } = checkIn(user, '2026-01-05');
  await phone.store.save('checkIn', { id, revs: [] }, { ...day, note: 'Slept badly' });
  await laptop.store.save('checkIn', { id, revs: [] }, { ...day, note: 'Anna rang' });
  await syncBoth();
  expect(await phone.words('checkIn')).toEqual(['Anna rang']);
  expect(await phone.words()).toEqual(['Monday', 'Slept badly']);
});

test('bad records in a batch are cleaned or parked, and the rest syncs', async () => {
  const { user, phone } = await pair();
  const stranger = await server.signUp();
  const [theirId] = await saveRecords(stranger, 'journalEntry', [entry('Not yours')]);
  const nested = Array.from({ length: 60 }).reduce((inner) => ({ type: 'blockquote', content: [inner] }), {
    type: 'paragraph',
  });
  const batch = [
    mutation('journalEntry', entry('a\0b')),
    mutation('journalEntry', entry('half \ud83d')),
    mutation('journalEntry', entry('long title', { title: 'x'.repeat(121) })),
    mutation('journalEntry', entry('borrowed id', { id: theirId })),
    mutation('journalEntry', entry('', { body: nested })),
    mutation('journalEntry', entry('page\n'.repeat(20_000))),
    mutation('checkIn', checkIn(stranger, '2026-01-05')),
  ];
  for (const { kind, id, data } of batch) await phone.store.save(kind, { id, revs: [] }, data);
  await phone.sync();

  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Monday', 'ab', 'borrowed id', 'half ']);
  expect(await wordsOnServer(stranger, 'journalEntry')).toEqual(['Not yours']);
  const parked = [...(await phone.store.list('journalEntry')), ...(await phone.store.list('checkIn'))].filter(
    ({ problem }) => problem,
  );
  expect(parked.map(({ problem }) => problem).join()).toMatch(
    /120 characters.*lists inside.*too long.*another day/,
  );

  await phone.store.save('journalEntry', parked[0], { ...parked[0].data, title: 'Shorter' });
  await phone.sync();
  expect(await wordsOnServer(user, 'journalEntry')).toContain('long title');
  await expect(push({ ...user, id: stranger.id }, [])).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('what devices hold comes back after a restore from an older backup', async () => {
  const { user, phone, laptop, syncBoth } = await pair();
  const restore = await backUp(server, user);
  await (await phone.editFirst()).remove();
  await phone.edit().type('Tuesday');
  await laptop.edit().type('Wednesday');
  await syncBoth();
  await restore();
  // A new device takes the server's count past where it was, so only the tag shows that it was restored.
  await saveRecords(
    user,
    'journalEntry',
    ['a', 'b', 'c', 'd'].map((text) => entry(text)),
  );
  await syncBoth();
  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Tuesday', 'Wednesday', 'a', 'b', 'c', 'd']);
  expect(await laptop.words()).toEqual(await phone.words());
});

test('a device that returns long after a restore brings back no older version of what has moved on', async () => {
  const { user, phone, laptop, syncBoth } = await pair();
  await syncBoth();
  await (await phone.editFirst()).type('rain');
  await syncBoth();
  const restore = await backUp(server, user);
  await saveRecords(user, 'checkIn', [checkIn(user, '2026-01-05')]);
  await syncBoth();
  await restore();

  await phone.sync();
  const editor = await phone.editFirst();
  // Half a minute of typing makes more revisions than a row remembers.
  for (let round = 0; round < 20; round++) await editor.type('on').then(phone.sync);
  await laptop.sync();
  expect(await laptop.words()).toEqual([editor.text()]);
});

test('a check-in that displaces one note before a restore and another after it loses neither', async () => {
  const { user, phone } = await pair();
  const restore = await backUp(server, user);
  const { id, ...day } = checkIn(user, '2026-01-05');
  await saveRecords(user, 'checkIn', [{ id, ...day, note: 'before' }]);
  await phone.store.save('checkIn', { id, revs: [] }, { ...day, note: 'mine' });
  await phone.sync();
  await restore();
  await saveRecords(user, 'checkIn', [{ id, ...day, note: 'after' }]);
  await phone.sync();
  expect(await phone.words()).toEqual(['Monday', 'after', 'before']);
});

test('1,500 entries of 2 kB reach a new device, with progress; a full disk is never called saved', async () => {
  const user = await server.signUp();
  const texts = Array.from({ length: 1500 }, (_, index) => `${index} ${'word '.repeat(400)}`).sort();
  await saveRecords(
    user,
    'journalEntry',
    texts.map((text) => entry(text)),
  );
  const [device] = createDevice(user);
  const progress = [];
  device.status.subscribe(() => progress.push(device.status.get().progress));
  await device.sync();
  expect(await device.words()).toEqual(texts);
  expect(progress).toEqual([1 / 3, 2 / 3, undefined]);

  const { write } = device.database;
  const editor = device.edit();
  const statuses = new Set();
  editor.subscribe(() => statuses.add(editor.get().status));
  device.database.write = () => Promise.reject(new Error('The disk is full'));
  await editor.type('I miss');
  await editor.type('you');
  expect([...statuses]).toEqual(['saving', 'failed']);
  device.database.write = write;
  expect(await editor.settle()).toBe(true);
  expect(await device.words()).toContain('I miss you');
});

test('a full account keeps new writing on the device, and takes it once something is deleted', async () => {
  const { user, phone } = await pair();
  const head = server.db.updateTable('syncHeads').where('userId', '=', user.id);
  await head.set({ usedBytes: ALLOWANCE_BYTES - 3000 }).execute();
  const [fits, waits, unwanted] = [phone.edit(), phone.edit(), phone.edit()];
  await fits.type('a'.repeat(2000));
  await waits.type('b'.repeat(1000));
  await unwanted.type('c'.repeat(1000));
  await phone.sync();
  const problems = (await phone.store.list('journalEntry')).flatMap(({ problem }) => problem ?? []);
  expect(problems).toEqual(Array(2).fill(expect.stringContaining('100 MB for writing is full')));
  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Monday', fits.text()]);

  await head.set({ usedBytes: ALLOWANCE_BYTES }).execute();
  await unwanted.remove();
  await fits.remove();
  await phone.sync();
  await phone.sync();
  expect(await wordsOnServer(user, 'journalEntry')).toEqual(['Monday', waits.text()]);
  expect(await phone.store.countUnsynced()).toBe(0);
});

test('nothing is sent after signing out, even by a sync that had begun', async () => {
  const { phone } = await pair();
  await phone.edit().type('a secret');
  const sent = [];
  phone.link.send = (request) => (sent.push(request), phone.link.deliver(request));
  const stop = phone.start();
  const { write } = phone.database;
  phone.database.write = (work) => write(work).finally(stop);
  await phone.sync();
  await phone.sync();
  expect(sent).toEqual([]);
  expect(await phone.store.countUnsynced()).toBe(1);
});

test('a new device that cannot reach the server says that writing is still to come', async () => {
  const { user, phone } = await pair();
  const [tablet] = createDevice(user);
  for (const device of [phone, tablet]) {
    device.link.send = () => Promise.reject(new Error('lost'));
    await device.sync();
  }
  expect([phone, tablet].map(({ status }) => status.get().progress)).toEqual([undefined, 0]);
  tablet.link.send = tablet.link.deliver;
  await tablet.sync();
  expect(tablet.status.get()).toEqual({ caughtUp: true });
});

test('a page of long records stays small', async () => {
  const user = await server.signUp();
  await saveRecords(user, 'journalEntry', Array(30).fill(entry('x'.repeat(199_000))));
  const { rows, remaining } = await push(user, []);
  expect([rows.length, remaining]).toEqual([11, 19]);
});

test('a reader skips no row while writers race through two server processes', async () => {
  const user = await server.signUp();
  const routes = [user, (await server.spawn()).as(user)];
  const mutations = Array.from({ length: 60 }, (_, index) => mutation('journalEntry', entry(`${index}`)));
  const [reader] = createDevice(user);
  let racing = true;
  const writers = Array.from({ length: 6 }, async (_, lane) => {
    for (const each of mutations.slice(lane * 10, lane * 10 + 10))
      await Promise.all(routes.map((route) => push(route, [each], 2 ** 40)));
  });
  const race = Promise.all(writers).finally(() => (racing = false));
  while (racing) await reader.sync();
  await race;
  await reader.sync();
  expect(await reader.words()).toEqual(mutations.map((_, index) => `${index}`).sort());
});
