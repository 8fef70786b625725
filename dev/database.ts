import { SetupError } from '@grief/server/config';
import { unreachable } from '@grief/server/db/connect';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function withName(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function withClient<T>(
  connectionString: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return work(client).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withClient(url, async () => undefined).catch((error: { code?: string }) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
      return withClient(withName(url, 'postgres'), (client) => client.query(`create database ${name}`));
    });
  } catch (error) {
    throw new SetupError(unreachable(error as Error));
  }
}
