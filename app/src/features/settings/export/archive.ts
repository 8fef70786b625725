import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { OutgoingFile } from '../../../device/abilities/accounts';

/** Text comes in pieces, so that a long journal is never one string. */
export type Contents = Uint8Array | Iterable<string>;

interface Archive {
  add(path: string, contents: Contents): Promise<void>;
  save(): Promise<void>;
  discard(): void;
}

/** A plain ZIP ends at 4 GiB and 65,535 files. Past either, another is begun. */
const ZIP_LIMITS = { bytes: 3.5 * 2 ** 30, files: 65_000 };
const FASTEST = { level: 1, mem: 4 } as const;
const BATCH_CHARACTERS = 500_000;

export function createArchive(startPart: (number: number) => OutgoingFile, limits = ZIP_LIMITS): Archive {
  const files: OutgoingFile[] = [];
  const encoder = new TextEncoder();

  function begin(): { zip: Zip; bytes: number; files: number } {
    const file = startPart(files.length + 1);
    files.push(file);
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      part.bytes += bytes.length;
      file.write(bytes);
    });
    return { zip, bytes: 0, files: 0 };
  }
  let part = begin();

  async function addText(entry: ZipDeflate, pieces: Iterable<string>): Promise<void> {
    part.zip.add(entry);
    let batch = '';
    for (const piece of pieces) {
      batch += piece;
      if (batch.length < BATCH_CHARACTERS) continue;
      entry.push(encoder.encode(batch));
      batch = '';
      // Lets the screen draw, and hear the Stop button.
      await new Promise((resume) => setTimeout(resume));
    }
    entry.push(encoder.encode(batch), true);
  }

  return {
    async add(path, contents) {
      if (part.bytes >= limits.bytes || part.files >= limits.files) {
        part.zip.end();
        part = begin();
      }
      part.files++;
      if (!ArrayBuffer.isView(contents)) return addText(new ZipDeflate(path, FASTEST), contents);
      // Photos and PDFs are compressed already.
      const entry = new ZipPassThrough(path);
      part.zip.add(entry);
      entry.push(contents, true);
    },
    async save() {
      part.zip.end();
      for (const file of files) await file.save();
    },
    discard: () => files.forEach((file) => file.discard()),
  };
}
