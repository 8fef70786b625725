import type { ColumnType } from 'kysely';

/** Read as an ISO string, as the API gives it. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written as JSON text, because pg would send an array as one of PostgreSQL's own. */
export type Json<T> = ColumnType<T, string, string>;
