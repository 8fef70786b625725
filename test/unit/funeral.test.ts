import { instantOf } from '@grief/shared/zoned-time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountText, formatMoney, typedAmount } from '../../app/src/features/funeral/money';
import { totalsOf } from '../../app/src/features/funeral/totals';
import { weeksAround } from '../../app/src/features/funeral/weeks';

describe('amounts', () => {
  function read(typed, currency = 'GBP', locale = 'en-GB') {
    const { data, error } = typedAmount(currency, locale).safeParse(typed);
    return error ? error.issues[0].message : data;
  }

  test.each([
    ['£1,250', 125_000],
    ['1.250,50', 125_050],
    ['1,250.5', 125_050],
    [' 1 250 ', 125_000],
    ["1'250.-", 125_000],
    ['1250 GBP', 125_000],
    ['1250 pounds', 125_000],
    ['1,25,000', 12_500_000],
    ['1.250.000', 125_000_000],
    ['12,50', 1250],
    ['19.99', 1999],
    ['.5', 50],
    ['£4.5k', 450_000],
    ['１２５０', 125_000],
    ['١٢٥٠', 125_000],
    ['0', 0],
    ['  ', null],
  ])('%s is read', (typed, hundredths) => expect(read(typed)).toBe(hundredths));

  test.each([
    ['1.250', 'could mean 1250 or 1.25'],
    ['€300', 'This plan is in GBP'],
    ['300 usd', 'This plan is in GBP'],
    ['-£40', 'less than nothing'],
    ['99999999999999999999', 'too large'],
    ...['about a grand', '100-200', '1,2345', '1,250,50', '1.2.3', '1e5', '50p', '25O', '2m', '£'].map(
      (typed) => [typed, 'in figures'],
    ),
  ])('%s is refused: %s', (typed, reason) => expect(read(typed)).toContain(reason));

  test("what is ambiguous depends on the reader's decimal mark", () => {
    expect(read('1.250 €', 'EUR', 'de-DE')).toBe(125_000);
    expect(read('1,250', 'EUR', 'de-DE')).toContain('could mean 1250 or 1,25');
    expect(read('Rs.50', 'INR', 'en-IN')).toBe(5000);
    expect(read('1 250 kr', 'SEK', 'sv-SE')).toBe(125_000);
  });

  test('whatever is shown reads back as the same amount', () => {
    const locales = fc.constantFrom('en-GB', 'en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR');
    fc.assert(
      fc.property(fc.nat(), locales, (hundredths, locale) => {
        expect(read(amountText(hundredths), 'EUR', locale)).toBe(hundredths);
        expect(read(formatMoney(hundredths, 'EUR', locale), 'EUR', locale)).toBe(hundredths);
      }),
    );
  });
});

test('totals take the bill over the quote, and gather what each person paid', () => {
  const cost = (fields) => ({ quote: null, actual: null, paidBy: '', repaid: false, ...fields });
  const costs = [
    cost({ quote: 100, actual: 120, paidBy: 'Anna', repaid: true }),
    cost({ actual: 30, paidBy: 'anna' }),
    cost({ quote: 80, actual: 0 }),
    cost({ quote: 50 }),
  ];
  expect(totalsOf(costs)).toEqual({
    expected: 200,
    billed: 150,
    payers: [{ name: 'Anna', paid: 150, repaid: 120 }],
  });
});

test.each([
  ['2027-07-02', '11:30', 'Europe/London', '2027-07-02T10:30'],
  ['2027-01-22', '00:00', 'Pacific/Auckland', '2027-01-21T11:00'],
  ['2027-01-22', '09:00', 'Asia/Kathmandu', '2027-01-22T03:15'],
  ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30'],
  ['2027-03-14', '11:00', 'America/New_York', '2027-03-14T15:00'],
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30'],
])('%s at %s in %s is %s UTC', (day, time, zone, instant) => {
  expect(instantOf(day, time, zone)).toEqual(new Date(`${instant}Z`));
});

test('the timeline draws short gaps and folds long ones', () => {
  const starts = (...args) => weeksAround(...args).map(({ days, skipped }) => [days[0], skipped]);
  expect(starts(['2027-01-22', '2027-01-08', '2027-06-01'], 1)).toEqual([
    ['2027-01-04', 0],
    ['2027-01-11', 0],
    ['2027-01-18', 0],
    ['2027-05-31', 18],
  ]);
  expect(starts(['2027-01-10'], 0)).toEqual([['2027-01-10', 0]]);
});
