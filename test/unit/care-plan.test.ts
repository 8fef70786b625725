import { existsSync } from 'node:fs';
import content from '@grief/content/care-plan.json';
import { CarePlanContent, chooseWeek, optionsForWeek } from '@grief/shared/care-plan';
import { RELATIONSHIPS } from '@grief/shared/records/person';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const { suggestions } = CarePlanContent.parse(content);
const week = (situation, number = 1, preferred) =>
  chooseWeek(
    optionsForWeek(suggestions, {
      focus: [],
      relationship: null,
      daysSince: null,
      moods: [],
      emotions: [],
      had: [],
      ...situation,
    }),
    number,
    preferred,
  );

test('every week has six different things, with some rest, some grief and some everyday life', () => {
  const situations = fc.record({
    focus: fc.subarray(['emotional', 'practical']),
    relationship: fc.constantFrom(null, ...Object.keys(RELATIONSHIPS)),
    daysSince: fc.option(fc.nat(4000)),
    moods: fc.array(fc.integer({ min: 1, max: 5 })),
  });
  const check = (situation, number) => {
    const chosen = week(situation, number);
    expect(new Set(chosen).size).toBe(6);
    expect(chosen.map(({ side }) => side)).toEqual(expect.arrayContaining(['rest', 'loss', 'life']));
  };
  fc.assert(fc.property(situations, fc.integer({ min: 1, max: 200 }), check), { seed: 1, numRuns: 500 });
});

test('a plan follows who died, how long ago, and how heavy the days have been', () => {
  const ids = (...given) => week(...given).map(({ id }) => id);
  expect(ids({ relationship: 'baby', daysSince: 2 })).toContain('baby-guide');
  expect(ids({ relationship: 'parent', daysSince: 2 }, 1, ['', 'baby-guide'])).not.toContain('baby-guide');
  expect(ids({ focus: ['practical'], daysSince: 400 }, 1, ['', 'two-quotes'])).not.toContain('two-quotes');
  expect(ids({ moods: [4, 5] }, 1, ['', '', 'visit'])).toContain('visit');
  expect(ids({ moods: [1, 2] }, 1, ['', '', 'visit'])).not.toContain('visit');
});

test('NAME is never the subject of a suggestion, since "them" may stand for it', () => {
  expect(suggestions.filter(({ text }) => /(^|that |who |when )NAME|NAME'/.test(text))).toEqual([]);
});

test('every guide that a suggestion opens exists', () => {
  expect(
    suggestions.filter(({ guide }) => guide && !existsSync(`content/articles/guides/${guide}.md`)),
  ).toEqual([]);
});
