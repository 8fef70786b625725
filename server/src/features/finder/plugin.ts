import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../../core/services';
import { importDirectory } from './directory/import';

async function loadBundledDirectory({ config, db, log }: Services): Promise<void> {
  const folder = config.DIRECTORY_DIR ?? join(config.DATA_DIR, 'directory');
  if (!config.DIRECTORY_DIR && !existsSync(folder)) return;
  const names = (await readdir(folder)).filter((name) => /\.([ct]sv|(geo)?json)$/i.test(name));
  let allLoaded = true;
  for (const name of names) {
    try {
      log.info(`Directory file ${name}: ${await importDirectory(db, join(folder, name), { bundled: true })}`);
    } catch (error) {
      allLoaded = false;
      log.warn(`Directory file ${name} was not loaded, because ${(error as Error).message}.`);
    }
  }
  // A file that failed may be the replacement for one that has gone.
  if (allLoaded)
    await db
      .deleteFrom('directorySources')
      .where(sql<boolean>`bundled and name <> all(${names})`)
      .execute();
}

/** Loads the deployment's directory files without holding up the start. */
export function finderPlugin(_http: FastifyInstance, services: Services): void {
  loadBundledDirectory(services).catch((error: Error) =>
    services.log.warn(`The directory was not loaded: ${error.message}`),
  );
}
