/**
 * - `copies`, `changes` and `sync` belong to private records.
 * - `cache` holds what was last seen of the server's data, and `forms` what has been typed but not yet sent.
 * - `uploads` holds files waiting to go, and `bytes` their contents.
 */
export const TABLES = ['copies', 'changes', 'sync', 'cache', 'forms', 'uploads', 'bytes'] as const;
export type Table = (typeof TABLES)[number];

export interface Reader {
  get<T>(table: Table, key: string): Promise<T | undefined>;
  /** Every value whose key starts with `prefix`. */
  all<T>(table: Table, prefix?: string): Promise<T[]>;
}

export interface Writer extends Reader {
  /** A value is JSON, or a Uint8Array by itself. */
  put(table: Table, key: string, value: unknown): Promise<void>;
  delete(table: Table, key: string): Promise<void>;
  /** Deletes every key that starts with `prefix`. Not for records, whose screens follow them key by key. */
  clear(table: Exclude<Table, 'copies' | 'changes'>, prefix: string): Promise<void>;
}

/** One user's storage on this device. Inside `work`, await nothing else: a browser would end the transaction. */
export interface LocalDatabase {
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** All or nothing. Resolves once it is on disk. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  /** Erases it, and refuses whatever comes after. */
  destroy(): Promise<void>;
}

export type Stored = string | Uint8Array;

/** Text is several times quicker to read back than a structured clone, and SQLite can hold it too. */
export function encode(value: unknown): Stored {
  return value instanceof Uint8Array ? value : JSON.stringify(value);
}

export function decode<T>(stored: Stored | undefined): T {
  return (typeof stored === 'string' ? JSON.parse(stored) : stored) as T;
}
