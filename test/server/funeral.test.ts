import { randomUUID } from 'node:crypto';
import { MAX_LINES } from '@grief/shared/contract/funeral';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, createFamily, createSpace } from '../support/family';
import { startServer } from '../support/server';

let server, family;

beforeAll(async () => {
  server = await startServer();
  family = await createFamily(server);
});
afterAll(() => server.close());

/** Margaret and Anna, in a new space. */
async function planners() {
  const { owner, editor } = family;
  const { id: spaceId } = await createSpace(owner);
  await addMember(owner, spaceId, editor, 'editor');
  const [margaret, anna] = [owner.api.funeral, editor.api.funeral];
  async function addTask(title) {
    const id = randomUUID();
    await margaret.createTask({ spaceId, id, title });
    return id;
  }
  return { spaceId, owner, margaret, anna, addTask, read: () => anna.get({ spaceId }) };
}

test('a create can be repeated by anyone, undoes no later change, and is separate in each space', async () => {
  const { spaceId, owner, margaret, anna, read } = await planners();
  const task = { spaceId, id: randomUUID(), title: 'Register the death' };
  await Promise.all([margaret.createTask(task), anna.createTask(task)]);
  await anna.updateTask({ ...task, status: 'done' });
  await margaret.createTask(task);

  const elsewhere = { ...task, spaceId: (await createSpace(owner)).id };
  await margaret.createTask(elsewhere);
  expect((await margaret.get({ spaceId: elsewhere.spaceId })).tasks).toMatchObject([{ status: 'todo' }]);
  await margaret.deleteTask(elsewhere);
  expect((await read()).tasks).toMatchObject([{ id: task.id, status: 'done' }]);
});

test('a move can be repeated, and says so if its task has been deleted', async () => {
  const { spaceId, anna, addTask, read } = await planners();
  const ids = [];
  for (const title of 'abcdefghijk') ids.push(await addTask(title));
  const move = { spaceId, id: ids[9], beforeId: ids[8] };
  await anna.moveTask(move);
  await anna.moveTask(move);
  expect((await read()).tasks.map(({ title }) => title).join('')).toBe('abcdefghjik');
  await anna.deleteTask(move);
  await expect(anna.moveTask(move)).rejects.toThrow('deleted that task');
  await expect(anna.updateTask({ ...move, status: 'done' })).rejects.toThrow('deleted that task');
});

test('bad input is refused with its reason, and changes nothing', async () => {
  const { spaceId, anna, read } = await planners();
  const before = await read();
  const line = { spaceId, id: randomUUID(), title: 'Flowers' };
  await expect(anna.createTask({ ...line, title: ' \0 ' })).rejects.toThrow('what needs doing');
  await expect(anna.createTask({ ...line, due: '2027-02-30' })).rejects.toThrow('a day, a month and a year');
  await expect(anna.createTask({ ...line, assigneeId: randomUUID() })).rejects.toThrow('not in this space');
  await expect(anna.createCost({ ...line, quote: 1e15 })).rejects.toThrow('too large');
  await expect(anna.updatePlan({ spaceId, timeZone: 'Leeds' })).rejects.toThrow('time zone');
  await expect(anna.updatePlan({ spaceId, currency: '£' })).rejects.toThrow('three letters');
  await expect(anna.saveNotes({ spaceId, notes: 'a'.repeat(10_001), notesVersion: 0 })).rejects.toThrow(
    '10,000',
  );
  await anna.updatePlan({ spaceId });
  expect(await read()).toEqual(before);
});

test('a full list refuses another task', async () => {
  const { spaceId, addTask } = await planners();
  const tasks = Array.from({ length: MAX_LINES }, (_, order) => ({
    spaceId,
    id: randomUUID(),
    title: 'Ring',
    order,
  }));
  await server.db.insertInto('funeralTasks').values(tasks).execute();
  await expect(addTask('One more')).rejects.toThrow(`up to ${MAX_LINES}`);
});
