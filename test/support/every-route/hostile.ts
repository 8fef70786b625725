import { Verbatim } from './requests';

/** In most of what is sent, so that the logs can be searched for it. */
export const MARK = 'marigold';

const nested = (open, inner, close, depth) => new Verbatim(open.repeat(depth) + inner + close.repeat(depth));

const WORDS = [`${MARK}\0\ud83d'"\\%_{}$1\r\n<b>`, '\0', `a${'💔'.repeat(39)}`, '__proto__'];
const NUMBERS = [-1, 0.5, 2 ** 31 - 1, Number.MAX_SAFE_INTEGER];
const UNKNOWN_IDS = ['00000000-0000-0000-0000-000000000000', '9B2F6C1E-5A7D-4E3B-8C10-2D4F6A8B0C1E'];
const LOOKALIKES = [
  [/^\d{4}-\d\d-\d\d$/, ['0000-01-01', '1800-01-01', '9999-12-31', '2025-02-30']],
  [/^\d{4}-\d\d-\d\dT/, ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999999Z']],
  [/^\d\d:\d\d$/, ['24:00', '23:59']],
  [/^Europe\//, ['+23:59', 'etc/gmt-14', 'Factory', 'UTC\0']],
];

export const isId = (value) => typeof value === 'string' && /^[\da-f]{8}-[\da-f-]{27}$/.test(value);

/** Values of the same type as a valid one, which therefore stand a chance of getting past validation. */
export function lookalikesOf(valid) {
  if (isId(valid) || valid === null) return UNKNOWN_IDS;
  if (typeof valid === 'number') return NUMBERS;
  if (typeof valid === 'boolean') return [!valid];
  if (Array.isArray(valid)) return [[], [...valid, ...valid]];
  if (typeof valid !== 'string') return [{}];
  const [, alike] = LOOKALIKES.find(([shape]) => shape.test(valid)) ?? [];
  return alike ?? [...WORDS, `${valid}\0`, valid.replace(/[a-z]/g, 'A')];
}

/** Wrong wherever they are put. Each is short enough for an address. */
export const MISFITS = [
  undefined,
  null,
  '',
  MARK.repeat(500),
  { toString: MARK, length: 1e9 },
  nested('[', '', ']', 3000),
  ...['1e999', '-0', '9'.repeat(400), `%E0%A4${MARK}`, '%', '%00', '%ED%A0%BD', '..', '%2e%2e%2f'].map(
    (text) => new Verbatim(text),
  ),
];

/** Deep enough to overflow the stack of anything that follows them down. */
export const ABYSSES = [nested('[', '', ']', 30_000), nested('{"type":"doc","content":[', '', ']}', 10_000)];

export const ODD_HEADERS = [
  ...[
    'text/plain',
    'multipart/form-data',
    'application/x-www-form-urlencoded',
    'text/event-stream',
    ';',
    '',
  ].map((type) => ({ 'content-type': type })),
  ...['bytes=99999999-', 'bytes=5-1,-0', MARK].map((range) => ({ range })),
  ...['Bearer', `Bearer ${MARK}.e30.`, 'Bearer eyJhbGciOiJub25lIn0.e30.'].map((token) => ({
    authorization: token,
  })),
  ...['origin', 'x-forwarded-for', 'x-upload-token', 'user-agent', 'if-match', 'accept-encoding'].map(
    (name) => ({
      [name]: `${MARK}\xff;q=,%`,
    }),
  ),
  { 'content-encoding': 'gzip' },
  { 'standard-server': 'file' },
  { cookie: `refresh=%E0${MARK}` },
];

/** The path to every field of an input, however deep. One item stands for its list. */
export function fieldsOf(value) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Object.keys(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return keys.flatMap((key) => [[key], ...fieldsOf(value[key]).map((path) => [key, ...path])]);
}

export const fieldAt = (input, path) => path.reduce((value, key) => value[key], input);

export function withField(call, path, value) {
  const input = structuredClone(call.input);
  fieldAt(input, path.slice(0, -1))[path.at(-1)] = value;
  return { ...call, input };
}
