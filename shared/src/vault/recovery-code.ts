import * as z from 'zod';
import { digest, randomBytes, type Bytes } from './crypto';

/** Crockford's base 32, which leaves out I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RANDOM_CHARACTERS = 26;
const LENGTH = RANDOM_CHARACTERS + 2;
const GROUP = 4;

/** Multiplies by x in GF(32), modulo x^5 + x^2 + 1. */
function double(value: number): number {
  return (value << 1) ^ (value & 0b10000 ? 0b100101 : 0);
}

/** A sum and a weighted sum, as in RAID 6: they notice any two slips, and show where a single one is. */
function withChecks(random: string): string {
  const values = [...random].map((character) => ALPHABET.indexOf(character));
  const sum = values.reduce((total, value) => total ^ value);
  const weighted = values.reduce((total, value) => double(total) ^ value);
  return random + ALPHABET.charAt(sum) + ALPHABET.charAt(weighted);
}

function addsUp(code: string): boolean {
  return withChecks(code.slice(0, RANDOM_CHARACTERS)) === code;
}

export function newRecoveryCode(): string {
  const characters = Array.from(randomBytes(RANDOM_CHARACTERS), (byte) => ALPHABET[byte % ALPHABET.length]);
  return withChecks(characters.join(''));
}

export function groupsOf(code: string): string[] {
  return code.match(new RegExp(`.{1,${GROUP}}`, 'g')) ?? [];
}

function problemWith(code: string): string | undefined {
  const stray = [...code].find((character) => !ALPHABET.includes(character));
  if (stray) return `There is no "${stray}" in a recovery code. Please check that one against your sheet.`;
  if (code.length !== LENGTH)
    return `The code has ${LENGTH} letters and numbers, and this is ${code.length}. Please check it against your sheet.`;
  if (addsUp(code)) return undefined;
  const slip = [...code].findIndex((_, at) =>
    [...ALPHABET].some((other) => addsUp(code.slice(0, at) + other + code.slice(at + 1))),
  );
  if (slip < 0) return 'There is a typing mistake somewhere. Please check each group against your sheet.';
  const group = Math.floor(slip / GROUP);
  // Two slips can look like one somewhere else.
  return `There is a typing mistake, most likely in group ${group + 1} (${groupsOf(code)[group]}). If that one matches your sheet, please check the others.`;
}

/** A code as someone types it from paper. */
export const RecoveryCode = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s\u2010-\u2015\u200B.,_-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .superRefine((code, context) => {
    const problem = problemWith(code);
    if (problem) context.addIssue(problem);
  });

export function keyFromCode(code: string): Promise<Bytes> {
  return digest(['recovery code', code]);
}
