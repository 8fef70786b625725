import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { parse } from 'yaml';
import * as z from 'zod';

export const CONTENT_DIR = dirname(createRequire(import.meta.url).resolve('@grief/content/package.json'));

const FILE_NAME = /^[a-z0-9-]+\.md$/;
const FRONT_MATTER = /^---\n(.*?)\n---\n(.*)$/s;

/**
 * Content as its schema cleans it. Call it as the server starts, so that a mistake stops the server there,
 * with the file's name, and never reaches a reader.
 */
export function checkContent<T>(file: string, schema: z.ZodType<T>, read: () => unknown): T {
  try {
    return schema.parse(read());
  } catch (cause) {
    const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`There is a mistake in ${file}:\n${fault}`, { cause });
  }
}

function readDocument(file: string): unknown {
  if (!FILE_NAME.test(basename(file))) throw new Error('Name it with small letters, digits and hyphens.');
  // Some editors add a byte order mark, which trimming removes, and Windows line endings.
  const source = readFileSync(file, 'utf8').trimStart().replaceAll('\r\n', '\n');
  const [, details, body] = FRONT_MATTER.exec(source) ?? [];
  if (!details) throw new Error('It must begin with its details, between two lines of ---.');
  return { ...parse(details), id: basename(file, '.md'), body: body?.trim() };
}

/** A folder's Markdown files by their `order`. The schema gets the front matter, with `id` and `body`. */
export function readDocuments<T extends { order: number }>(folder: string, schema: z.ZodType<T>): T[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.md') && !name.startsWith('.'))
    .map((name) => join(folder, name))
    .map((file) => checkContent(file, schema, () => readDocument(file)))
    .sort((a, b) => a.order - b.order);
}
