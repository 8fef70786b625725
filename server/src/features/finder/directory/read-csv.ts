import Papa from 'papaparse';
import { nameKey } from '../../../core/places/names';
import { FileError } from '../data-file';
import { OSM_CREDIT, type DirectoryFile, type Entry } from './entry';

const HEADINGS = {
  name: /^((business|company|funeralhome)?name|business|company|funeralhome)$/,
  category: /^(category|kind|type)$/,
  address: /^((street)?address(line)?\d?|street|town|city|state|postcode|postalcode|zip(code)?)$/,
  phone: /^(phone|telephone|tel)(number|no)?$/,
  lat: /^lat(itude)?$/,
  lon: /^(lon|lng|long|longitude)$/,
  confidence: /^confidence$/,
  credit: /^credit$/,
};
type Column = keyof typeof HEADINGS;

const REQUIRED: Column[] = ['name', 'lat', 'lon'];

function isHeader(cells: string[]): boolean {
  return REQUIRED.every((column) => cells.some((cell) => HEADINGS[column].test(nameKey(cell))));
}

/** A title may stand above the header, so the separator is the one that reveals a header. */
function findHeader(text: string): { delimiter: string; index: number } {
  for (const delimiter of [',', ';', '\t', '|']) {
    const index = Papa.parse<string[]>(text.slice(0, 50_000), { delimiter, preview: 50 }).data.findIndex(
      isHeader,
    );
    if (index >= 0) return { delimiter, index };
  }
  throw new FileError('it has no header row with the columns name, lat and lon');
}

/** Takes a decimal comma, any way of writing minus, a degree sign and a compass letter. No coordinate has thousands. */
function readNumber(cell: string): number {
  const [, before, digits, after] =
    /^(['+(\-−–\s]*)(\d*[.,]?\d+(?:e[-+]?\d+)?)([)\-°NSEW\s]*)$/i.exec(cell.normalize('NFKC')) ?? [];
  return Number(digits?.replace(',', '.')) * (/[(\-−–SW]/i.test(`${before}${after}`) ? -1 : 1);
}

/** Exports from Overture and OpenStreetMap are known by their own category names. */
function creditFor(entries: Entry[]): string {
  const uses = (category: RegExp): boolean => entries.some((entry) => category.test(entry.category));
  const credits = [
    uses(/^[a-z]+_service$/i) &&
      'Overture Maps Foundation (CDLA-Permissive-2.0), with data from Foursquare (Apache-2.0)',
    uses(/^funeral_(directors|hall)$/i) && OSM_CREDIT,
  ];
  return credits.filter(Boolean).join('; ') || 'Listed by the people who run this app';
}

export function readCsv(saved: string): DirectoryFile {
  const text = saved.replace(/\r\n?/g, '\n');
  const { delimiter, index } = findHeader(text);
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  const header = (rows[index] ?? []).map(nameKey);
  const [broken] = errors;
  if (broken) throw new FileError(`row ${(broken.row ?? 0) + 1} has a quotation mark that is never closed`);
  const last = rows.at(-1) ?? [];
  if (last.join('').trim() && last.length < header.length)
    throw new FileError(`it stops in the middle of row ${rows.length}`);

  const places = new Map(
    Object.entries(HEADINGS).map(([column, heading]) => [
      column,
      header.flatMap((key, at) => (heading.test(key) ? at : [])),
    ]),
  );
  const cells = (row: string[], column: Column): string[] =>
    (places.get(column) ?? [])
      .map((at) => row[at]?.trim() ?? '')
      .filter((value) => !/^(|-|n\/?a|null|none)$/i.test(value));
  const cell = (row: string[], column: Column): string => cells(row, column)[0] ?? '';

  const entries = rows.flatMap((row, number): Entry[] => {
    if (number <= index || !row.join('').trim()) return [];
    // A stray separator shifts the columns, and half a number would then be read as a position.
    const shifted = row.slice(header.length).join('').trim() !== '';
    return [
      {
        at: `row ${number + 1}`,
        name: cell(row, 'name'),
        category: cell(row, 'category'),
        address: cells(row, 'address').join(', '),
        phone: cells(row, 'phone').join('; '),
        lat: shifted ? NaN : readNumber(cell(row, 'lat')),
        lon: readNumber(cell(row, 'lon')),
        confidence: readNumber(cell(row, 'confidence') || '1'),
      },
    ];
  });
  const stated = new Set(rows.slice(index + 1).flatMap((row) => cells(row, 'credit')));
  return { entries, credit: [...stated].join('; ') || creditFor(entries) };
}
