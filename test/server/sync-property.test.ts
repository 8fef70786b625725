// SYNC_RUNS and SYNC_SEED explore further than the suite has time for.
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { backUp, createDevice } from '../support/sync-devices';
import { checkIn, wordsIn } from '../support/writing';

const server = await startServer();
afterAll(server.close);

const numRuns = Number(process.env.SYNC_RUNS ?? 20);
const seed = Number(process.env.SYNC_SEED ?? 20251108);

const tab = fc.nat(4);
const pick = fc.nat(9);
const step = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const NETWORK = [
  step(12, 'sync', {
    tab,
    fault: fc.constantFrom('none', 'none', 'none', 'dropped', 'replyLost', 'late', 'repeated'),
  }),
  step(3, 'typeDuringSync', { tab }),
  step(3, 'deliverLate', { pick }),
];
const EVERYTHING = [
  ...NETWORK,
  step(10, 'type', { tab }),
  step(6, 'open', { tab, pick }),
  step(1, 'begin', { tab }),
  step(1, 'remove', { tab }),
  step(1, 'spoilOrMend', { tab }),
  step(3, 'checkIn', { tab, day: fc.constantFrom('2026-01-01', '2026-01-02') }),
  step(1, 'backUp'),
  step(1, 'restore'),
];
const history = (steps) => fc.array(fc.oneof(...steps), { maxLength: 120, size: 'max' });

/** Three devices, two of them with two tabs. Each typed word is new, and is owed until someone deletes it. */
async function createWorld() {
  const user = await server.signUp();
  const tabs = [...createDevice(user, 2), ...createDevice(user, 2), ...createDevice(user)];
  const editors = tabs.map((each) => each.edit());
  const { deliver } = tabs[0].link;
  const owed = new Set();
  const late = [];
  const refusals = [];
  let restore = await backUp(server, user);
  let count = 0;

  const newWord = () => (owed.add(`<${++count}>`), `<${count}>`);
  const lose = () => Promise.reject(new Error('The connection was lost'));
  const send = (request) => deliver(request).catch((error) => (refusals.push(error), lose()));
  const FAULTS = {
    none: send,
    dropped: lose,
    replyLost: (request) => send(request).then(lose),
    late: (request) => (late.push(request), lose()),
    repeated: async (request) => (late.push(request), (await Promise.all([send(request), send(request)]))[1]),
  };

  /** Spoils only the first request, so that a sync of several always comes to an end. */
  function syncThrough({ link, sync }, spoilt) {
    link.send = (request) => ((link.send = send), spoilt(request));
    return sync();
  }

  const steps = {
    type: async ({ tab }) => expect(await editors[tab].type(newWord())).toBe(true),
    begin: ({ tab }) => (editors[tab] = tabs[tab].edit()),
    async open({ tab, pick }) {
      const entries = (await tabs[tab].store.list('journalEntry')).toSorted((a, b) =>
        wordsIn(a.data).localeCompare(wordsIn(b.data)),
      );
      editors[tab] = tabs[tab].edit(entries[pick % entries.length]);
    },
    async remove({ tab }) {
      for (const word of editors[tab].text().split(' ')) owed.delete(word);
      await editors[tab].remove();
      steps.begin({ tab });
    },
    spoilOrMend({ tab }) {
      editors[tab].change({ title: editors[tab].get().value.title ? '' : 'x'.repeat(121) });
      return editors[tab].settle();
    },
    async checkIn({ tab, day }) {
      const { id, ...blank } = checkIn(user, day);
      const saved = (await tabs[tab].store.list('checkIn')).find((each) => each.id === id);
      const note = `${saved?.data.note ?? ''} ${newWord()}`;
      await tabs[tab].store.save('checkIn', saved ?? { id, revs: [] }, { ...blank, note });
    },
    sync: ({ tab, fault }) => syncThrough(tabs[tab], FAULTS[fault]),
    typeDuringSync: ({ tab }) =>
      syncThrough(tabs[tab], (request) => send(request).finally(() => steps.type({ tab }))),
    deliverLate: ({ pick }) => late.length > 0 && send(late.splice(pick % late.length, 1)[0]),
    backUp: async () => (restore = await backUp(server, user)),
    restore: () => restore(),
  };

  /** The network heals and whatever was parked is mended. Gives what each tab then shows, and a new device. */
  async function settle() {
    const syncAll = async () => {
      for (const index of [0, 2, 4]) await syncThrough(tabs[index], send);
    };
    await syncAll();
    await Promise.all(late.map(send));
    for (const { store } of tabs) {
      for (const record of await store.list('journalEntry'))
        if (record.problem) await store.save('journalEntry', record, { ...record.data, title: '' });
    }
    await syncAll();
    await syncAll();
    const [newcomer] = createDevice(user);
    await newcomer.sync();
    expect(refusals).toEqual([]);
    return Promise.all(
      [newcomer, ...tabs].map(async ({ words, store }) => ({
        entries: await words(),
        notes: await words('checkIn'),
        unsynced: await store.countUnsynced(),
      })),
    );
  }
  return { steps, owed, settle };
}

test('three devices on a faulty network lose no words, and converge', { timeout: numRuns * 10_000 }, () =>
  fc.assert(
    fc.asyncProperty(history(EVERYTHING), async (events) => {
      const { steps, owed, settle } = await createWorld();
      for (const event of events) await steps[event.name](event);
      const [onServer, ...onTabs] = await settle();

      for (const shown of onTabs) expect(shown).toEqual(onServer);
      const kept = [...onServer.entries, ...onServer.notes].join(' ');
      expect([...owed].filter((word) => !kept.includes(word))).toEqual([]);
    }),
    { numRuns, seed },
  ),
);

test('a faulty network never splits what one person wrote in one place', { timeout: numRuns * 10_000 }, () =>
  fc.assert(
    fc.asyncProperty(history([...NETWORK, step(10, 'type'), step(1, 'spoilOrMend')]), async (events) => {
      const { steps, owed, settle } = await createWorld();
      for (const event of [{ name: 'type' }, ...events]) await steps[event.name]({ ...event, tab: 0 });
      const [onServer] = await settle();
      expect(onServer.entries).toEqual([[...owed].join(' ')]);
    }),
    { numRuns: Math.ceil(numRuns / 4), seed },
  ),
);
