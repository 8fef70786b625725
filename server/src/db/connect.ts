import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (value: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
// Left to itself, pg turns a day into midnight in the server's zone, which moves it.
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
types.setTypeParser(INT8, Number);

export function connect(connectionString: string, onLost: (error: Error) => void): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 10_000 });
  // Without both listeners a cut connection, idle or in use, would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onLost));
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return { db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }), pool };
}

/** What to tell an operator whose first connection failed. */
export function unreachable(error: Error & { code?: string }): string {
  return [
    `Could not connect to PostgreSQL (${error.message || error.code}).`,
    'Check that it is running, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/NAME.',
  ].join('\n');
}
