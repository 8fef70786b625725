import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

/** What is wrong with a file, in words for the operator. */
export class FileError extends Error {}

export async function readText(file: string): Promise<string> {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new FileError(`it could not be read (${error.message})`);
  });
  if (!isUtf8(bytes)) throw new FileError('it is not UTF-8 text (in a spreadsheet, save it as "CSV UTF-8")');
  return new TextDecoder().decode(bytes);
}
