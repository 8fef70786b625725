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
    'Tom was kind, stubborn and funny. He loved Leeds United and his shed.',
    'Tom is survived by his wife, Margaret.',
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

test.each([
  ['name', "tom o'brien", "Tom O'Brien has died."],
  ['name', 'MARGARET MCDONALD', 'Margaret McDonald has died.'],
  ['age', '74 years old', 'Tom, aged 74, has died.'],
  ['age', 'he was 74', 'Tom has died. He was 74.'],
  ['home', 'from stoke-on-trent', 'Tom, of Stoke-on-Trent, has died.'],
  ['died', 'Yesterday', 'Tom died yesterday.'],
  ['died', 'november 2025', 'Tom died in November 2025.'],
  ['died', 'the 3rd of march', 'Tom died on the 3rd of March.'],
  ['died', 'of cancer, on 3 May', 'Tom died of cancer, on 3 May.'],
  ['died', 'passed away peacefully on monday', 'Tom passed away peacefully on Monday.'],
  ['died', 'born sleeping on 2 March', 'Tom was born sleeping on 2 March.'],
  ['life', 'born in Leeds. married to Jean', 'Tom was born in Leeds. Tom was married to Jean.'],
  ['life', 'Born in 1950, he went to sea at 15.', 'Born in 1950, he went to sea at 15.'],
  ['life', 'retired teacher', 'Retired teacher.'],
  ['traits', 'Irish,proud ,LOUD', 'Tom was Irish, proud and LOUD.'],
  ['traits', 'KIND AND FUNNY', 'Tom was kind and funny.'],
  ['traits', 'never sat down', 'Tom never sat down.'],
  ['traits', 'grumpy, but soft underneath', 'Tom was grumpy, but soft underneath.'],
  ['traits', 'difficult. we didnt get on, really', "Tom was difficult. We didn't get on, really."],
  ['traits', 'Dad never complained', 'Dad never complained.'],
  ['loves', 'Elvis, bingo', 'Tom loved Elvis and bingo.'],
  ['loves', '- Gardening\n- Cats\n- Strictly', 'Tom loved gardening, cats and Strictly.'],
  ['loves', 'anything he could fix', 'Tom loved anything he could fix.'],
  ['story', 'The time he fell in the canal', 'We remember the time he fell in the canal.'],
  ['family', 'survived by his wife and 2 sons', 'Tom is survived by his wife and 2 sons.'],
  ['before', 'n/a', 'Tom has died.'],
  ['service', 'tbc', 'Details of the funeral will follow.'],
  ['service', "Funeral at St. Mary's\nFriday\n11am", "The funeral will be at St. Mary's, Friday, 11am."],
  ['service', '11am Friday', 'The funeral will be at 11am Friday.'],
  ['donations', 'Family flowers only, donations to RNLI', 'Family flowers only, donations to RNLI.'],
  ['donations', 'example.org/tom-june', 'Donations may be made to example.org/tom-june'],
])('%s typed as %j reads %j', (id, typed, written) => {
  expect(draft({ name: 'Tom', [id]: typed }).at(-1)).toBe(written);
});

const NOTES =
  'Tom Nguyễn grew up in Hunslet and left school at 15. He drove buses in Leeds for 31 years, and was never late. He had two allotments, like his dad.';

test.each([
  "For thirty-one years, Tom drove Leeds's buses.",
  'He kept 2 allotments.',
  'Like his father, he had two allotments.',
  'Growing up in Hunslet, he left school at fifteen.',
  "He wasn't late once.",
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
  'He left school at 31 and drove buses for 15 years.',
  'He drove buses in Leeds for three decades.',
  'He left school in the sixties.',
  'He drove buses in Leeds, and was always late.',
  'Tom never drove buses in Leeds.',
  'Tom drove buses in Leeds until he retired.',
  'Tom drove buses in Leeds until his passing.',
  'I drove buses in Leeds for 31 years.',
  'Tom was a devoted driver of buses in Leeds.',
  'He grew up in Hunslet with [Name].',
  'He drove buses in Leeds for 31 years, greeting each passenger.',
  'His warm smile lit up every room.',
])('%j is caught', (sentence) => {
  expect(invents(sentence, NOTES)).toBe(true);
});
