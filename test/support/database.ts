import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { readDatabaseUrl } from '@grief/server/config';
import { connect, unreachable } from '@grief/server/db/connect';
import { migrate } from '@grief/server/db/migrate';
import { withClient, withName } from '../../dev/database';

const SERVER = readDatabaseUrl();
const MIGRATIONS = new URL('../../server/src/db/migrations/', import.meta.url);

const admin = (work) => withClient(withName(SERVER, 'postgres'), work);

/** A migrated database to copy from, named after its migrations so that it is never out of date. */
async function template(client) {
  const hash = createHash('sha256');
  for (const file of readdirSync(MIGRATIONS))
    hash.update(file).update(readFileSync(new URL(file, MIGRATIONS)));
  const name = `grief_template_${hash.digest('hex').slice(0, 12)}`;

  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  if ((await client.query('select from pg_database where datname = $1', [name])).rowCount) return name;
  await client.query(`drop database if exists ${name}_new`);
  await client.query(`create database ${name}_new`);
  const { db, pool } = connect(withName(SERVER, `${name}_new`), console.error);
  await migrate(db, pool).finally(() => db.destroy());
  await client.query(`alter database ${name}_new rename to ${name}`);
  return name;
}

export async function createTestDatabase() {
  const name = `grief_test_${randomUUID().replaceAll('-', '')}`;
  await admin(async () => {}).catch((error) => Promise.reject(new Error(unreachable(error))));
  await admin(async (client) => client.query(`create database ${name} template ${await template(client)}`));
  return {
    url: withName(SERVER, name),
    drop: () => admin((client) => client.query(`drop database ${name} with (force)`)),
  };
}
