import { Amount } from '@grief/shared/contract/funeral';
import * as z from 'zod';

const UNREADABLE = 'Please give the amount in figures, such as 1250 or 1250.50.';
const SIGN = /[$£¥\u20A0-\u20C0]/;
const CODE = /^[a-z]{3}$/;
const SIGN_WORDS = { '£': /pounds?|quid/, '€': /euros?/, $: /dollars?/ };
/** A sign, a code or a common abbreviation: "CA$", "GBP", "kr". The full stop in "Rs.50" is not a decimal mark. */
const UNIT = `(?:[a-z]{0,3}${SIGN.source}|[a-z]{3}|(?:kr|fr|rs|r|zł)\\.?)?`;
const TYPED = new RegExp(`^(${UNIT})([\\d.,]*\\d)(k(?![a-z]))?(?:[.,]-?)?(${UNIT})\\.?$`);
/** Whole units, ungrouped or in Western or Indian groups, and then any hundredths after the other mark. */
const FIGURE = /^(\d*|[1-9]\d{0,2}(?:([.,])\d{2,3}(?=\2))*([.,])\d{3})(?:([.,])(\d{1,2}))?$/;

export function formatMoney(hundredths: number, currency: string | null, locale?: string): string {
  const digits = hundredths % 100 === 0 ? 0 : 2;
  return (hundredths / 100).toLocaleString(locale, {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

/** For a field. It has no grouping, so it reads back the same in every locale. */
export function amountText(hundredths: number | null): string {
  return hundredths === null ? '' : (hundredths / 100).toFixed(2).replace('.00', '');
}

function tidy(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]/g, '')
    // Arabic and Persian keypads: each run of ten digits starts at a multiple of 16.
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.');
  return Object.entries(SIGN_WORDS).reduce((result, [sign, word]) => result.replace(word, sign), text);
}

function isOtherCurrency(unit: string, currency: string): boolean {
  if (CODE.test(unit)) return unit !== currency.toLowerCase();
  const [typedSign, ownSign] = [unit, formatMoney(0, currency, 'en')].map((text) => SIGN.exec(text)?.[0]);
  return Boolean(typedSign && ownSign && typedSign !== ownSign);
}

/** Hundredths, or else the reason why the amount cannot be read. It never guesses. */
function readAmount(text: string, currency: string | null, locale: string | undefined): number | string {
  if (/^\D*[-−(]/.test(text)) return 'An amount cannot be less than nothing. Please check it.';
  const [, before = '', figure, thousands, after = ''] = TYPED.exec(text) ?? [];
  // Without a currency to check them against, three letters might be "mil" or "OOO".
  if (!figure || (!currency && CODE.test(after))) return UNREADABLE;
  if (currency && [before, after].some((unit) => isOtherCurrency(unit, currency)))
    return `This plan is in ${currency}. Please give the amount in ${currency}, or change the plan's currency.`;

  const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const [left = '', right = ''] = figure.split(decimalMark);
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) && right) {
    return `“${figure}” could mean ${left}${right} or ${left}${decimalMark}${right.slice(0, 2)}. Please type the one you mean.`;
  }

  const [, whole, , groupMark, fractionMark, fraction = ''] = FIGURE.exec(figure) ?? [];
  if (whole === undefined || (groupMark && groupMark === fractionMark)) return UNREADABLE;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) * (thousands ? 1000 : 1);
}

/** A field that takes an amount as people type it: "£1,250", "1.250,50", "4k". Empty is null. */
export function typedAmount(currency: string | null, locale?: string): z.ZodType<number | null, string> {
  return z
    .string()
    .max(40, UNREADABLE)
    .transform((typed, context) => {
      const text = tidy(typed);
      const amount = text === '' ? null : readAmount(text, currency, locale);
      if (typeof amount !== 'string') return amount;
      context.addIssue(amount);
      return z.NEVER;
    })
    .pipe(Amount.nullable());
}
