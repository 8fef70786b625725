import type { DocumentType } from './document-type';
import { formatSize, MAX_DOCUMENT_BYTES } from './limits';

// Files are judged by how they begin. Those that have been emailed or copied about often carry the wrong name.

const SIGNATURES: [DocumentType, RegExp][] = [
  ['jpg', /^\xFF\xD8\xFF/],
  ['png', /^\x89PNG\r\n/],
  ['heic', /^.{4}ftyp(m[is]f1(.{4}){1,6})?(hei[cxms]|hev[cx])/s],
  // Readers allow a little before the header, and some scanners put it there.
  ['pdf', /^[^<]*%PDF-\d/],
];

const OTHER_SIGNATURES: [string, RegExp][] = [
  ['a web page', /<(!doctype html|html|head|body|script)/i],
  ['a GIF picture', /^GIF8/],
  ['a WebP picture', /^RIFF.{4}WEBP/s],
  ['an AVIF picture', /^.{4}ftypavi[fs]/s],
  ['a video or a recording', /^.{4}ftyp/s],
  ['a TIFF picture', /^(II\*|MM.\*)/s],
];

const OTHER_ENDINGS: [string, RegExp][] = [
  ['a Word document', /\.(docx?|rtf)$/i],
  ['a spreadsheet', /\.(xlsx?|ods|numbers|csv)$/i],
  ['a text file', /\.txt$/i],
];

const ACCEPTED_ENDING = /\.(pdf|jpe?g|png|hei[cf])$/i;

function startOf(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, 1024));
}

function firstMatch<Name>(table: [Name, RegExp][], text: string): Name | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

export function typeOf(bytes: Uint8Array): DocumentType | undefined {
  const start = startOf(bytes);
  // A zip archive that stores a PDF shows its header too.
  return start.startsWith('PK') ? undefined : firstMatch(SIGNATURES, start);
}

export function sizeProblem(fileName: string, size: number): string | undefined {
  if (size === 0) return `${fileName} is empty. Please save or scan it again.`;
  if (size <= MAX_DOCUMENT_BYTES) return undefined;
  return `${fileName} is ${formatSize(size)}, and the vault takes files of up to ${formatSize(MAX_DOCUMENT_BYTES)}. You could scan it in parts, or at a lower quality.`;
}

/** What to say about a file for which `typeOf` has no answer. */
export function typeProblem(fileName: string, bytes: Uint8Array): string {
  const ending = ACCEPTED_ENDING.test(fileName) ? undefined : /\.\w{1,8}$/.exec(fileName)?.[0];
  const what =
    firstMatch(OTHER_SIGNATURES, startOf(bytes)) ??
    firstMatch(OTHER_ENDINGS, fileName) ??
    (ending ? `a ${ending.toLowerCase()} file` : 'damaged, or some other kind of file');
  return `Cannot open ${fileName}: it is ${what}. The vault takes PDF, JPEG, PNG and HEIC files. You could save it as a PDF first.`;
}

/** What a file is called in the vault until its owner renames it. */
export function nameFrom(fileName: string): string {
  return fileName.replace(ACCEPTED_ENDING, '').trim().slice(0, 120) || 'Document';
}
