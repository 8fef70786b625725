import { countReferral, screen } from '@grief/server/core/ai/screening';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ONLY_THE_SERVER_NOTICES } from '../stand-ins/screening';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const screenWith = (classify, text) =>
  screen({ ...server.services, riskClassifier: classify && { classify } }, text);

test('the classifier adds a card that the rules missed, and never takes one away', async () => {
  expect(await screenWith(null, ONLY_THE_SERVER_NOTICES)).toBe('none');
  expect(await screen(server.services, ONLY_THE_SERVER_NOTICES)).toBe('crisis');
  expect(await screen(server.services, `${ONLY_THE_SERVER_NOTICES} Tonight.`)).toBe('urgent');
  expect(await screenWith(async () => 'someoneElse', 'He has gone very quiet')).toBe('someoneElse');
  expect(await screenWith(async () => 'unsure', 'I have had enough')).toBe('unclear');
  expect(await screenWith(async () => 'nobody', 'I want to die')).toBe('crisis');
  expect(await screenWith(async () => 'nobody', 'He died by suicide')).toBe('suicideLoss');
});

test("the rules decide when the classifier has no weights, fails or hangs, and the log holds nobody's words", async () => {
  const words = "I can't go on without Marigold";
  expect(await screenWith(async () => null, words)).toBe('unclear');
  expect(await screenWith((text) => Promise.reject(new Error(text)), words)).toBe('unclear');

  const deadline = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  const waiting = screenWith(() => new Promise(() => {}), words);
  deadline.abort();
  expect(await waiting).toBe('unclear');

  expect(server.logs()).toContain('the rules decided alone');
  expect(server.logs()).not.toContain('Marigold');
});

test('referrals are one public number a year, and none is lost when they come at once', async () => {
  const year = server.ports.clock.now().getUTCFullYear();
  await Promise.all(Array.from({ length: 25 }, () => countReferral(server.services)));
  await countReferral({ ...server.services, clock: { now: () => new Date(Date.UTC(year + 1, 0, 1)) } });

  const years = [
    { year: year + 1, count: 1 },
    { year, count: 25 },
  ];
  expect(await server.client().crisis.referrals()).toEqual({ years });
  expect(await server.db.selectFrom('crisisReferrals').selectAll().orderBy('year', 'desc').execute()).toEqual(
    years,
  );
});
