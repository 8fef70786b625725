import { randomUUID } from 'node:crypto';
import { countWords } from '@grief/shared/tributes/plain-draft';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ABOUT_TOM } from '../../dev/sample/tributes';
import { startServer } from '../support/server';

let server, model, user;
beforeAll(async () => {
  server = await startServer();
  model = server.ports.chatModel;
});
beforeEach(async () => {
  user = await server.signUp();
  model.script.length = model.requests.length = 0;
});
afterAll(() => server.close());

async function lastOf(opening) {
  let last;
  for await (const event of await opening) last = event;
  return last;
}

const draft = (answers, more, by = user) =>
  lastOf(
    by.api.tributes.draft({
      id: randomUUID(),
      type: 'obituary',
      forBaby: false,
      tone: 'warm',
      targetWords: 200,
      answers,
      ...more,
    }),
  );
const used = async () => (await user.api.chat.usage()).used;
const FEW = { name: 'Tom', died: '8 November 2025', life: 'he drove buses in Leeds for 31 years' };

test('the model rewords the prose, never sees the facts, and costs one message', async () => {
  model.script.push('For 31 years he drove the buses of Leeds.', 'Tom was patient, and he was stubborn.');
  expect(await draft({ ...FEW, traits: 'very patient, very stubborn' })).toEqual({
    type: 'done',
    byAi: true,
    text: 'Tom died on 8 November 2025.\nFor 31 years he drove the buses of Leeds.\nTom was patient, and he was stubborn.',
  });
  expect(JSON.stringify(model.requests)).not.toContain('November');
  expect(await used()).toBe(1);
});

test("an invention puts the user's own words back, and costs nothing", async () => {
  model.script.push('For 31 years he drove the buses of Bradford.');
  expect(await draft(FEW)).toMatchObject({
    byAi: false,
    text: 'Tom died on 8 November 2025.\nHe drove buses in Leeds for 31 years.',
  });
  expect(await used()).toBe(0);
});

test.each([
  ['drops the ending', ''],
  ['adds a moral', ' He framed the written warning that he got, symbolizing his gesture.'],
])("when the model %s, the story ends in the user's own words", async (_, ending) => {
  const edited = 'One winter he found a frightened lady at the terminus, and drove her home in the bus.';
  model.script.push(edited + ending);
  const story =
    'one winter, frightened lady at terminus, drove her home in the bus. he framed the written warning';
  const { text } = await draft({ name: 'Tom', story });
  expect(text).toBe(`Tom has died.\n${edited} He framed the written warning.`);
});

test('a paragraph that loses its middle goes back to the notes', async () => {
  const story =
    'He found a frightened lady at the terminus. It snowed. He drove her to her front door in the bus.';
  model.script.push(story.replace(' It snowed.', ''));
  expect(await draft({ name: 'Tom', story })).toMatchObject({ byAi: false, text: `Tom has died.\n${story}` });
});

test.each([150, 200, 260])(
  'with enough in the answers, a draft lands within a fifth of %i words',
  async (targetWords) => {
    const { text } = await draft(ABOUT_TOM, { type: 'eulogy', targetWords });
    expect(Math.abs(countWords(text) / targetWords - 1)).toBeLessThanOrEqual(0.2);
  },
);

test('answers are screened before they reach the model, and never go to it from a child', async () => {
  expect(await draft({ ...FEW, story: 'I want to kill myself' })).toEqual({
    type: 'screened',
    risk: 'crisis',
  });
  await expect(draft(FEW, {}, await server.signUp({ adult: false }))).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
  expect(model.requests).toEqual([]);
});

test('the care plan tells the model of recent moods, and takes only written suggestions back', async () => {
  const suggest = () =>
    lastOf(
      user.api.carePlan.suggest({
        id: randomUUID(),
        focus: [],
        relationship: 'partner',
        daysSince: 60,
        moods: [1, 2],
        emotions: ['Lonely'],
        had: [],
      }),
    );
  const chosen = {
    'rest 1': 'listen',
    'loss 2': 'days-news',
    'life 3': 'evening',
    'rest 4': 'wash',
    'loss 5': 'essay',
    'life 6': 'message',
  };
  model.script.push(JSON.stringify(chosen), JSON.stringify({ ...chosen, 'rest 1': 'take two tablets' }));
  expect((await suggest()).suggestionIds).toEqual(Object.values(chosen));
  expect(model.requests[0].turns[0].text).toMatch(/Very heavy, Heavy[^]*Lonely/);
  await expect(suggest()).rejects.toThrow("couldn't answer");
  expect(await used()).toBe(1);
});
