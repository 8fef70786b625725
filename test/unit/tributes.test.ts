import { invents } from '@grief/server/features/tributes/inventions';
import { plainDraft } from '@grief/shared/tributes/plain-draft';
import { expect, test } from 'vitest';

const draft = (answers, more) =>
  plainDraft({ type: 'obituary', forBaby: false, tone: 'warm', targetWords: 200, answers, ...more }).map(
    ({ text }) => text,
  );

test('a few words in each box make whole sentences', () => {
  const answers = {
    name: 'Tom Hartley',
    age: '74',
    home: 'Leeds',
    died: '8 November 2025',
    life: 'he drove buses. i met him in 1974',
    traits: 'Kind\nstubborn\nfunny',
    loves: 'Leeds United, his shed',
    family: 'His wife, Margaret',
    service: "St Mary's Church on Friday at 11",
    donations: 'No flowers please',
  };
  expect(draft(answers)).toEqual([
    'Tom Hartley, aged 74, of Leeds, died on 8 November 2025.',
    'He drove buses. I met him in 1974.',
    'Tom was kind, stubborn and funny. Tom loved Leeds United and his shed.',
    'Tom leaves his wife, Margaret.',
    "The funeral will be at St Mary's Church on Friday at 11. No flowers please.",
  ]);
});

test('whole sentences stand as they were written, and nothing is said of what was left out', () => {
  expect(draft({ name: 'Ann', died: 'Peacefully at home', traits: 'She never sat down.' })).toEqual([
    'Ann died peacefully at home.',
    'She never sat down.',
  ]);
});

test("a baby's notice has no age and no career", () => {
  expect(
    draft({ age: '0', life: 'Unasked', died: '2 March 2026', parents: 'Priya and Sam' }, { forBaby: true }),
  ).toEqual(['Our baby, child of Priya and Sam, died on 2 March 2026.']);
});

const NOTES = 'Tom Nguyễn drove buses in Leeds for 31 years. He had two allotments.';

test.each([
  "For thirty-one years, Tom drove Leeds's buses.",
  'He kept 2 allotments.',
  'Tom Nguyen drove buses.',
])('%j is in the notes', (sentence) => {
  expect(invents(sentence, NOTES)).toBe(false);
});

test.each([
  'Tom drove buses in Bradford.',
  'Sally drove buses with Tom.',
  'Tom drove buses for 32 years.',
  'Tom drove buses for forty years.',
  'Tom drove buses in Leeds until May.',
  'Tom drove buses in Leeds with his brother.',
  'She drove buses in Leeds.',
  'His warm smile lit up every room.',
])('%j is caught', (sentence) => {
  expect(invents(sentence, NOTES)).toBe(true);
});
