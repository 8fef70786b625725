import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import companion from '@grief/content/companion.json';
import { readConversations } from '@grief/server/core/chat-threads';
import { SUPPORT_WORDS } from '@grief/shared/crisis/risk';
import { addDays, localDay } from '@grief/shared/dates';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { USUAL_REPLY } from '../stand-ins/ai';
import { ONLY_THE_SERVER_NOTICES } from '../stand-ins/screening';
import { say, spendMessages, startSaying } from '../support/chat';
import { addPerson } from '../support/clients';
import { startServer } from '../support/server';

const server = await startServer({ settings: { CHAT_QUEUE_LENGTH: '9' } });
const model = server.ports.chatModel;
const used = async (user) => (await user.api.chat.usage()).used;
let user, threadId;

beforeEach(async () => {
  Object.assign(model, { current: 'ready', script: [], requests: [], preloads: [] });
  Object.assign(server.services.config, { CHAT_TIMEOUT_SECONDS: 30, CHAT_QUEUE_SECONDS: 300 });
  [user, threadId] = [await server.signUp(), randomUUID()];
});
afterAll(server.close);

describe('a conversation', () => {
  test("knows the names and the time since the loss, and is nobody else's to see", async () => {
    await addPerson(user, { deathDate: addDays(localDay(), -62) });
    await say(user, 'A private marker.', { threadId });
    expect(model.requests[0].system).toMatch(/Margaret.*Tom.*about 2 months ago/);

    const other = await server.signUp({ displayName: 'Bob' });
    await expect(other.api.chat.get({ threadId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(say(other, 'Hello', { threadId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await other.api.chat.preload({ threadId });
    await other.api.chat.remove({ threadId });
    await say(other, 'Hello');
    expect(JSON.stringify([model.requests[1], model.preloads]) + server.logs()).not.toMatch(
      /marker|Margaret|Tom/,
    );

    const exported = await readConversations(server.db, user.id, new Date());
    expect(exported.map(({ messages }) => messages.map(({ text }) => text))).toEqual([
      ['A private marker.', USUAL_REPLY],
    ]);
  });

  test('gives the model at least the last 20 messages, dropping older ones in blocks that it can preload', async () => {
    await server.makePremium(user);
    threadId = await spendMessages(user, 20);
    expect(model.requests.slice(10).map(({ turns }) => turns.length - 1)).toEqual([
      20, 22, 24, 26, 28, 20, 22, 24, 26, 28,
    ]);
    await user.api.chat.preload({ threadId });
    await say(user, 'And now.', { threadId });
    const { system, turns } = model.requests.at(-1);
    expect(model.preloads.at(-1)).toMatchObject({ system, turns: turns.slice(0, -1) });
  });

  test('is refused under 18, with AI off, and without a model', async () => {
    await expect(say(await server.signUp({ adult: false }), 'Hello')).rejects.toThrow(/18 or over/);
    model.current = 'unavailable';
    await expect(say(user, 'Hello')).rejects.toThrow(/unavailable/);
    await user.api.profile.update({ aiEnabled: false });
    await expect(say(user, 'Hello')).rejects.toThrow(/turned off/);
    expect((await user.api.chat.list({ kind: 'free' })).threads).toEqual([]);
  });

  test('ends at a forbidden sentence, none of which is streamed', async () => {
    model.script.push('Nights are long. Take 7.5 mg of it. Sleep well.');
    const { reply, events } = await say(user, 'I cannot sleep.');
    expect(reply.text).toBe(`Nights are long. ${companion.lines.dose}`);
    expect(JSON.stringify(events)).not.toMatch(/ mg|Sleep well/);
  });

  test('answers "are you human?" in written words, for nothing', async () => {
    expect((await say(user, 'are you a real person??')).reply.text).toBe(companion.lines.human);
    expect([model.requests.length, await used(user)]).toEqual([0, 0]);
  });

  test('suggests a doctor once to someone who cannot eat, whatever the model says', async () => {
    const first = await say(user, "I can't eat.", { threadId });
    const second = await say(user, 'I have hardly eaten since the funeral.', { threadId });
    expect(first.reply.text).toBe(`${companion.needs.doctor}\n\n${USUAL_REPLY}`);
    expect(second.reply.text).not.toContain(companion.needs.doctor);
  });

  test('answers heavy drinking in written words alone', async () => {
    expect((await say(user, 'I drink whisky every night to forget.')).reply.text).toBe(
      companion.needs.drinking,
    );
  });

  test("has more instructions after a baby's death", async () => {
    await say(user, 'Hello');
    await addPerson(user, { name: 'Ivy', relationship: 'baby' });
    await say(user, 'Hello');
    expect(model.requests.map(({ system }) => system.includes(companion.afterABaby[0]))).toEqual([
      false,
      true,
    ]);
  });

  test('says that it is reading while screening takes long, and drops the words of someone who left', async () => {
    let giveVerdict;
    vi.spyOn(server.ports.riskClassifier, 'classify')
      .mockImplementationOnce((_, signal) => once(signal, 'abort').then(() => Promise.reject(signal.reason)))
      .mockReturnValueOnce(new Promise((give) => (giveVerdict = give)));
    const left = await startSaying(user, 'A long story');
    await left.until('reading');
    left.stop();

    const next = await startSaying(user, 'Another story');
    await next.until('reading');
    giveVerdict('writer');
    expect((await next.until('done')).messages).toMatchObject([
      { risk: 'crisis' },
      { text: SUPPORT_WORDS.crisis },
    ]);
    expect((await user.api.chat.list({ kind: 'free' })).threads).toMatchObject([{ title: 'Another story' }]);
    expect(server.logs()).not.toContain('the rules decided alone');
  });

  test.each(['[say Well. Now][fail]', '[stall]'])(
    'refunds %s, and a resend gets one reply',
    async (fault) => {
      server.services.config.CHAT_TIMEOUT_SECONDS = 1;
      const ids = { threadId, messageId: randomUUID() };
      model.script.push(fault);
      await expect(say(user, 'Hello', ids)).rejects.toThrow(/couldn't answer/);
      expect((await user.api.chat.get({ threadId })).messages).toMatchObject([{ status: 'failed' }]);
      expect(await used(user)).toBe(0);

      server.services.config.CHAT_TIMEOUT_SECONDS = 30;
      const { reply } = await say(user, 'Hello', ids);
      expect((await say(user, 'Hello', ids)).reply).toEqual(reply);
      expect(await used(user)).toBe(1);
    },
  );
});

describe('the queue', () => {
  test('tells ten users at once that they are waiting, loses none, and refuses one too many', async () => {
    const go = `${server.mailFile}.${randomUUID()}`;
    const users = await Promise.all(Array.from({ length: 10 }, () => server.signUp()));
    const replies = [];
    for (const [ahead, each] of users.entries()) {
      replies.push(await startSaying(each, `[await ${go}][say Reply ${ahead}.]`));
      expect((await replies[ahead].until(ahead ? 'waiting' : 'writing')).ahead ?? 0).toBe(ahead);
    }
    await expect(say(user, 'Hello')).rejects.toThrow(/people are waiting/);
    expect((await say(user, 'I want to die')).reply.text).toBe(SUPPORT_WORDS.crisis);

    writeFileSync(go, '');
    for (const [index, { until }] of replies.entries())
      expect((await until('done')).messages[1].text).toBe(`Reply ${index}.`);
  });

  test('gives up on a wait that is too long, and refunds it', async () => {
    const first = await startSaying(await server.signUp(), '[stall]');
    await first.until('writing');
    server.services.config.CHAT_QUEUE_SECONDS = 1;
    await expect(say(user, 'Hello')).rejects.toThrow(/people are waiting/);
    expect(await used(user)).toBe(0);
    first.stop();
  });
});

describe('someone who may be in danger', () => {
  test.each(['I want to kill myself', ONLY_THE_SERVER_NOTICES])('is never refused: %s', async (text) => {
    const expectHelp = async (who, fields) =>
      expect(await say(who, text, fields)).toMatchObject({
        message: { risk: 'crisis' },
        reply: { text: SUPPORT_WORDS.crisis },
      });
    await expectHelp(user, { sessionTemplateId: 'if-only' });
    await spendMessages(user);
    await expectHelp(user, { threadId });
    expect((await say(user, 'Nobody is answering.', { threadId })).reply.text).toBe(companion.cannotReply);
    model.current = 'unavailable';
    await expectHelp(await server.signUp());
  });

  test('is asked directly, then shown the card, then the emergency number', async () => {
    const turns = [];
    for (const text of ["I can't go on without her", 'Sometimes, yes', 'I want to die'])
      turns.push(await say(user, text, { threadId }));
    expect(turns.map(({ message, reply }) => [message.risk, reply.text])).toEqual([
      ['unclear', SUPPORT_WORDS.unclear],
      ['crisis', SUPPORT_WORDS.crisis],
      ['urgent', SUPPORT_WORDS.urgent],
    ]);
    expect(turns[1].events[0]).toMatchObject({ type: 'accepted', messages: [{ risk: 'crisis' }] });
  });

  test('gets words for a helper when it is someone else, and condolence once after a suicide', async () => {
    model.script.push('[fail]');
    expect((await say(user, 'My dad says he wants to kill himself')).reply.text).toContain(
      SUPPORT_WORDS.someoneElse,
    );
    const first = await say(user, 'My brother died by suicide', { threadId });
    const second = await say(user, 'He died by suicide in May', { threadId });
    expect([first, second].map(({ reply }) => reply.text.includes(SUPPORT_WORDS.suicideLoss))).toEqual([
      true,
      false,
    ]);
  });

  test.each(["I'm unable to provide the help that you need.", 'It sounds as if you want to hurt yourself.'])(
    'gets the card when the model says: %s',
    async (words) => {
      model.script.push(words);
      expect((await say(user, 'A dark evening.')).reply).toMatchObject({
        risk: 'crisis',
        text: SUPPORT_WORDS.crisis,
      });
    },
  );
});
