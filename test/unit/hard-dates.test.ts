import { listOccasions } from '@grief/shared/hard-dates';
import { expect, test } from 'vitest';

const daysFor = (dates, today) =>
  listOccasions([{ id: 'tom', data: { name: 'Tom', birthDate: null, ...dates } }], [], today).map(
    ({ day }) => day,
  );

test('the anniversary of a death on 29 February is not skipped', () => {
  expect(daysFor({ deathDate: '2024-02-29' }, '2027-01-08')).toEqual(['2027-02-28']);
  expect(daysFor({ deathDate: '2024-02-29' }, '2027-03-01')).toEqual(['2028-02-29']);
});

test('the day of a death is not its own anniversary', () => {
  expect(daysFor({ deathDate: '2027-01-08' }, '2027-01-08')).toEqual(['2028-01-08']);
});

test('a baby who died on or before the day of their birth has the one date', () => {
  expect(daysFor({ birthDate: '2026-03-02', deathDate: '2026-02-28' }, '2027-01-08')).toEqual(['2027-03-02']);
  expect(daysFor({ birthDate: '2026-03-02', deathDate: '2026-03-02' }, '2027-03-02')).toEqual(['2027-03-02']);
});

test('an added date comes once or every year, soonest first', () => {
  const added = [
    { id: 'a', data: { label: 'The inquest', date: '2026-12-01', yearly: false } },
    { id: 'b', data: { label: 'Our wedding day', date: '1978-01-02', yearly: true } },
    { id: 'c', data: { label: 'The due date', date: '2027-05-20', yearly: true } },
  ];
  expect(listOccasions([], added, '2027-01-08').map(({ day }) => day)).toEqual([
    '2027-05-20',
    '2028-01-02',
    null,
  ]);
});
