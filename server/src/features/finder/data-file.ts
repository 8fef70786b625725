import { readFile } from 'node:fs/promises';

/** What is wrong with a file, in words for the operator. */
export class FileError extends Error {}

export async function readText(file: string): Promise<string> {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw new FileError(`it could not be read as UTF-8 text (${(error as Error).message})`);
  }
}
