import * as z from 'zod';

/** PostgreSQL refuses NUL and half an emoji, and neither is anything that a person meant to write. */
export function cleanText(value: string): string {
  return value.replace(/[\0\uD800-\uDFFF]/gu, '');
}

/** Anything that a person types. Its spaces and line breaks are kept. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .max(max, `Please keep this to ${max.toLocaleString('en')} characters.`);
}

/** A name or a title: trimmed, and required when `missing` says what to ask for. */
export function line(max: number, missing?: string): z.ZodString {
  const trimmed = text(max).overwrite((value) => value.replace(/\s+/g, ' ').trim());
  return missing ? trimmed.min(1, missing) : trimmed;
}

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .regex(z.regexes.email, 'That does not look like an email address. It should be like name@example.com.');

export const Id = z.uuid().toLowerCase();
