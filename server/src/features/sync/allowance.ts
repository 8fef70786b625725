import type { Row } from '@grief/shared/contract/sync';

const ALLOWANCE_MB = 100;
export const ALLOWANCE_BYTES = ALLOWANCE_MB * 1_000_000;
export const FULL = `Your account's ${ALLOWANCE_MB} MB for writing is full. Deleting some older writing will make room.`;

/** A row's ids and revisions, which stay after it is deleted. */
const ROW_BYTES = 200;

function bytesOf(row: Row | undefined): number {
  return row ? ROW_BYTES + Buffer.byteLength(JSON.stringify(row.data)) : 0;
}

/** How much more of the allowance is used once `written` have replaced their namesakes in `stored`. */
export function growth(stored: Map<string, Row>, written: Row[]): number {
  return written.reduce((sum, row) => sum + bytesOf(row) - bytesOf(stored.get(row.id)), 0);
}
