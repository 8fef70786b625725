import { randomUUID } from 'node:crypto';
import { refundOrphans } from '@grief/server/core/ai/quota';
import { afterAll, describe, expect, test } from 'vitest';
import { say, spendMessages, startSaying } from '../support/chat';
import { startServer } from '../support/server';

const HOUR = 3_600_000;
const server = await startServer();
const second = await server.spawn();
const { clock, chatModel: model } = server.ports;
const used = async (user) => (await user.api.chat.usage()).used;
const session = (sessionTemplateId = 'a-hard-moment') => ({ threadId: randomUUID(), sessionTemplateId });
const PAYWALL = { code: 'PAYMENT_REQUIRED' };
afterAll(server.close);

/** Puts the clock forward, and signs in again because the token will have expired. */
function later(user, ms) {
  clock.advance(ms);
  return server.signIn(user.email);
}

describe('across two processes', () => {
  test('of 40 messages at once exactly 10 are accepted, and a change of time zone buys no more', async () => {
    const user = await server.signUp();
    const tries = await Promise.allSettled(
      Array.from({ length: 40 }, (_, index) => say(index % 2 ? user : second.as(user), 'Hello')),
    );
    expect(tries.filter(({ value }) => value)).toHaveLength(10);
    expect(tries.filter(({ reason }) => reason?.code === PAYWALL.code)).toHaveLength(30);
    expect((await user.api.chat.list({ kind: 'free' })).threads).toHaveLength(10);

    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      await user.api.profile.update({ timeZone });
      await expect(say(user, 'Hello')).rejects.toMatchObject(PAYWALL);
    }
  });

  test('one message sent six times at once is one charge and one reply', async () => {
    const [user, ids] = [await server.signUp(), { ...session(), messageId: randomUUID() }];
    await Promise.allSettled(
      Array.from({ length: 6 }, (_, index) => say(index % 2 ? user : second.as(user), 'Hello', ids)),
    );
    const { thread, messages } = await user.api.chat.get(ids);
    expect([await used(user), messages.length, thread.stepIndex]).toEqual([1, 2, 1]);
  });

  test('when one dies mid-reply, a resend makes one charge, one reply and one step; no resend, no charge', async () => {
    const [user, gaveUp, ids] = [
      await server.signUp(),
      await server.signUp(),
      { ...session(), messageId: randomUUID() },
    ];
    const text = '[say Half. ][stall]';
    await (await startSaying(second.as(user), text, ids)).until('text');
    await (await startSaying(second.as(gaveUp), text)).until('waiting');
    await second.kill();

    model.script.push('A whole reply.');
    await say(user, text, ids);
    const { thread, messages } = await user.api.chat.get(ids);
    expect([await used(user), messages.length, thread.stepIndex]).toEqual([1, 2, 1]);

    await refundOrphans(server.db, new Date(Date.now() + 2 * HOUR));
    expect([await used(user), await used(gaveUp)]).toEqual([1, 0]);
  });
});

describe('the day', () => {
  test("ends at the user's midnight, and moving west does not bring the next one sooner", async () => {
    const noonUtc = Math.ceil(clock.now() / (24 * HOUR)) * 24 * HOUR + 12 * HOUR;
    let user = await later(await server.signUp({ timeZone: 'Asia/Kolkata' }), noonUtc - clock.now());
    await spendMessages(user);
    user = await later(user, 6.4 * HOUR);
    await expect(say(user, 'Hello')).rejects.toMatchObject(PAYWALL);

    user = await later(user, 0.2 * HOUR);
    await user.api.profile.update({ timeZone: 'Asia/Dubai' });
    await spendMessages(user);
    await expect(say(await later(user, 2 * HOUR), 'Hello')).rejects.toMatchObject(PAYWALL);
  });

  test('holds 200 with Premium, and then says so without a Paywall', async () => {
    const user = await server.signUp();
    await server.makePremium(user);
    await say(user, 'Hello');
    await server.db.updateTable('aiUsage').set({ used: 199 }).where('userId', '=', user.id).execute();
    await say(user, 'Hello');
    await expect(say(user, 'Hello')).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });
});

describe('a guided session', () => {
  test('is one of six, of which three are free', async () => {
    const user = await server.signUp();
    expect((await user.api.chat.templates()).map(({ premium }) => premium)).toEqual([
      false,
      false,
      false,
      true,
      true,
      true,
    ]);
    await expect(say(user, 'Hello', session('if-only'))).rejects.toMatchObject({
      ...PAYWALL,
      data: { reason: 'session' },
    });
    await expect(say(user, 'Hello', session('no-such'))).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('stays on its step after a failure or a crisis, and has a summary even if the model gives none', async () => {
    const [user, ids] = [await server.signUp(), session()];
    await expect(say(user, '[fail]', ids)).rejects.toThrow();
    for (const text of ['I want to die', 'I am on my own.'])
      expect((await say(user, text, ids)).thread.stepIndex).toBe(0);
    for (const stepIndex of [0, 0, 1]) await user.api.chat.skipStep({ ...ids, stepIndex });
    await say(user, 'A walk.', ids);
    model.script.push('Tea sounds kind.', '[fail]');
    expect((await say(user, 'Tea.', ids)).thread).toMatchObject({
      status: 'completed',
      summary: 'What has helped: A walk.\nOne small thing: Tea.',
    });
  });

  test('may be finished past the daily limit, but not begun there', async () => {
    const [user, begun, fresh] = [await server.signUp(), session(), session('awake-at-night')];
    await say(user, 'One', begun);
    await spendMessages(user, 9);
    await user.api.chat.skipStep({ ...fresh, stepIndex: 0 });
    await expect(say(user, 'Hello', fresh)).rejects.toMatchObject(PAYWALL);
    for (const text of ['Two', 'Three', 'Four']) await say(user, text, begun);
    expect((await user.api.chat.get(begun)).thread.status).toBe('completed');
  });

  test('is abandoned after 24 hours, with its words kept', async () => {
    let user = await server.signUp();
    const ids = session();
    await say(user, 'One', ids);
    user = await later(user, 23 * HOUR);
    expect((await user.api.chat.get(ids)).thread.status).toBe('active');
    user = await later(user, HOUR);
    expect(await user.api.chat.get(ids)).toMatchObject({
      thread: { status: 'abandoned' },
      messages: [{ text: 'One' }, {}],
    });
    await expect(say(user, 'Two', ids)).rejects.toThrow(/has ended/);
  });
});
