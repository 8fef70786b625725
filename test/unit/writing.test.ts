import prompts from '@grief/content/prompts.json';
import { addDays } from '@grief/shared/dates';
import { EMOTIONS, Prompts } from '@grief/shared/prompts';
import { excerptOf, fromPlainText, RichText } from '@grief/shared/rich-text';
import { describe, expect, test } from 'vitest';
import { search } from '../../app/src/data/journal-search';
import { CHECK_IN_PROMPTS, promptFor } from '../../app/src/data/prompts';
import { suggestionFor } from '../../app/src/features/check-in/suggestion';
import { findPatterns, moodInWords } from '../../app/src/features/journal/patterns';
import { readTags } from '../../app/src/features/journal/tags';
import { entry } from '../support/writing';

describe('prompts', () => {
  test('there are 60 of each kind, in words that a mourner can bear', () => {
    const kinds = Prompts.parse(prompts).map(({ kind }) => kind);
    expect(kinds).toEqual([...Array(60).fill('checkin'), ...Array(60).fill('reflect')]);
    const unkind = /closure|move on|at least|better place|by now|passed away|committed|!/i;
    expect(prompts.filter(({ text }) => unkind.test(text))).toEqual([]);
  });

  test('none comes round again for 60 days', () => {
    const days = Array.from({ length: 60 }, (_, index) => addDays('2026-12-15', index));
    expect(new Set(days.map((day) => promptFor(day, CHECK_IN_PROMPTS))).size).toBe(60);
  });

  test('every feeling has prompts of its own, and none of them is about the death itself', () => {
    const suggested = prompts.filter(({ suits }) => suits);
    expect(new Set(suggested.flatMap(({ suits }) => suits))).toEqual(new Set(EMOTIONS));
    expect(suggested.map(({ category }) => category)).not.toContain('what-happened');
  });

  test.each([
    [1, ['Guilty'], 'getting-through'],
    [2, ['Guilty', 'Sad'], 'guilt'],
    [2, ['Angry', 'Hopeful'], 'anger'],
    [3, ['Homesick', 'Lonely'], 'other-people'],
    [4, [], 'remembering'],
    [5, ['Relieved'], 'mixed-feelings'],
  ])('mood %i with %j leads to %s', (mood, emotions, category) => {
    expect(suggestionFor({ date: '2026-01-05', mood, emotions })).toMatchObject({
      kind: 'reflect',
      category,
    });
  });
});

test.each([
  ['The CAFÉ by the canal', 'canal  cafe', true],
  ['Nguyễn Đức', 'nguyen duc', true],
  ['cafe', 'cafe\u0301', true],
  ['Tom’s shed', "tom's", true],
  ['Tom’s shed', 'toms', true],
  ['Hauptstraße', 'STRASSE', true],
  ['İzmir', 'izmir', true],
  ['ΠΑΣΧΑ', 'πας', true],
  ['שָׁלוֹם', 'שלום', true],
  ['أَبِي', 'ابي', true],
  ['तुम्हारी याद', 'याद', true],
  ['तुम्हारी याद', 'यदि', false],
  ['so ❤️ much', '❤', true],
  ['anything', '.*', false],
  ['The canal', 'canal cafe', false],
])('searching %j for %j finds it: %s', (text, query, found) => {
  expect(search([{ data: entry(text) }], query)).toHaveLength(Number(found));
});

test("patterns average a day's check-in and entries, keep gaps, and stop at the span's edge", () => {
  const checkIns = [
    { date: '2026-03-30', mood: 2, emotions: ['Sad'] },
    { date: '2026-03-01', mood: 5, emotions: ['Calm', 'Sad'] },
    { date: '2026-02-28', mood: 1, emotions: ['Angry'] },
  ];
  const entries = [
    entry('', { date: '2026-03-30', mood: 3, tags: ['Garden'] }),
    entry('', { date: '2026-03-29', tags: ['Sleep', 'garden'] }),
  ];
  const { days, emotions, tags } = findPatterns(checkIns, entries, '2026-03-30', 30);
  expect(days.map(({ mood }) => mood)).toEqual([5, ...Array(28).fill(null), 2.5]);
  expect([...emotions, ...tags].map(({ tag, count }) => tag + count)).toEqual([
    'Sad2',
    'Calm1',
    'Garden2',
    'Sleep1',
  ]);
  expect(moodInWords(2.5)).toBe('Heavy to in between');
});

test('tags are read as people type them', () => {
  expect(readTags(' #garden #sleep, Sunday  lunch;, ')).toEqual(['garden', 'sleep', 'Sunday lunch']);
});

test('cleaning leaves no empty text node, and forgives a list that starts at nothing', () => {
  expect(RichText.parse(fromPlainText('\0')).content).toEqual([{ type: 'paragraph', content: [] }]);
  expect(RichText.parse({ type: 'orderedList', attrs: { start: null, type: 'a' } }).attrs).toEqual({});
});

test('an excerpt ends between words, and never in half an emoji', () => {
  expect(excerptOf(fromPlainText('marmalade '.repeat(9) + 'on toast, extraordinarily'))).toMatch(
    /on toast…$/,
  );
  expect(excerptOf(fromPlainText(`a${'💔'.repeat(100)}`))).toMatch(/💔…$/);
});
