import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRecordStore } from '../../app/src/data/records/store';
import { openDatabase } from '../../app/src/device/phone/database';
import { secrets } from '../../app/src/device/phone/secrets';
import { connections, files } from '../stand-ins/expo-sqlite';
import { entry, SCRIPTS, wordsIn } from '../support/writing';

const keychain = new Map();
vi.mock('expo-sqlite', () => import('../stand-ins/expo-sqlite'));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  getItemAsync: async (name) => keychain.get(name) ?? null,
  setItemAsync: async (name, value) => void keychain.set(name, value),
  deleteItemAsync: async (name) => void keychain.delete(name),
}));

let database;
beforeEach(() => void (database = openDatabase('margaret')));
afterEach(() => openDatabase('margaret').destroy());

const put = (key, value, into = database) => into.write((writer) => writer.put('forms', key, value));
const all = (prefix = '', from = database) => from.read((reader) => reader.all('forms', prefix));
const runSql = (sql) => [...connections][0].execAsync(sql);

test('words and bytes come back as they went in, by table and by prefix', async () => {
  const words = [...SCRIPTS, "'); drop table items; --", 'a\0b', 'half \ud83d', '007', 7, null];
  const bytes = Uint8Array.from([0, 255, 34, 0]);
  await database.write(async (writer) => {
    await writer.put('bytes', 'a/1', bytes);
    await writer.put('cache', 'a/1', words);
    await Promise.all(['a/2', 'a/1', 'ab', 'b/1'].map((key) => writer.put('forms', key, key)));
  });
  const read = (table) => database.read((reader) => reader.get(table, 'a/1'));
  expect(await Promise.all(['bytes', 'cache', 'sync'].map(read))).toEqual([bytes, words, undefined]);
  expect(await all('a/')).toEqual(['a/1', 'a/2']);
  await database.write((writer) => Promise.all([writer.clear('forms', 'a/'), writer.delete('forms', 'b/1')]));
  expect(await all()).toEqual(['ab']);
  expect(await read('cache')).toEqual(words);
});

test('a save that does not fit fails, keeps the save before it, and works once there is room', async () => {
  const store = createRecordStore('margaret', database, null);
  const onDisk = async () =>
    (await createRecordStore('margaret', database, null).list('journalEntry')).map(({ data }) =>
      wordsIn(data),
    );
  const first = await store.save('journalEntry', { id: randomUUID(), revs: [] }, entry('I miss'));
  const longer = 'I miss you. '.repeat(2000);

  await runSql('pragma max_page_count = 1');
  await expect(store.save('journalEntry', first, entry(longer))).rejects.toThrow('could not be saved');
  expect(await onDisk()).toEqual(['I miss']);
  await runSql('pragma max_page_count = 1000');
  await store.save('journalEntry', first, entry(longer));
  expect(await onDisk()).toEqual([longer]);
});

test('nothing is committed after SQLite has rolled back by itself', async () => {
  await put('kept', 'kept');
  await runSql(`create trigger fails before insert on items when new.key = 'second'
    begin select raise(rollback, 'database or disk is full'); end`);
  const writing = database.write((writer) =>
    Promise.all(['first', 'second', 'third'].map((key) => writer.put('forms', key, key))),
  );
  await expect(writing).rejects.toThrow();
  expect(await all()).toEqual(['kept']);
});

test('nothing is committed by work that carries on after it has failed', async () => {
  let late;
  const writing = database.write(async (writer) => {
    late = writer;
    await writer.put('forms', 'first', 'first');
    throw new Error('A fault of our own');
  });
  await expect(writing).rejects.toThrow('of our own');
  await expect(late.put('forms', 'second', 'second')).rejects.toThrow();
  expect(await all()).toEqual([]);
});

test('a database that would not open is tried again', async () => {
  vi.spyOn(secrets, 'get').mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(put('note', 'words')).rejects.toThrow('locked');
  await put('note', 'words');
  expect(await all()).toEqual(['words']);
});

test("writing waits for its user's next sign-in, and signing out then leaves no file or key", async () => {
  await put('note', 'a secret');
  const annas = openDatabase('anna');
  expect(await all('', annas)).toEqual([]);
  await annas.destroy();

  const again = openDatabase('margaret');
  expect(await all('', again)).toEqual(['a secret']);
  await again.destroy();
  await expect(put('note', 'too late', again)).rejects.toThrow();
  expect([files.size, keychain.size, connections.size]).toEqual([0, 0, 0]);
  expect(await all('', openDatabase('margaret'))).toEqual([]);
});

test('signing out gets rid of a damaged file', async () => {
  keychain.set('database.margaret', 'damaged.db key');
  files.set('/damaged.db', { size: 4096, data: new Uint8Array(4096).fill(7).buffer });
  await expect(all()).rejects.toThrow('not a database');
  await database.destroy();
  expect(files.size).toBe(0);
});
