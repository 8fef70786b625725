import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { newId } from '@grief/shared/ids';
import type { Config } from '../config';

/** Each stored file is a folder that holds its sizes, so that one rename makes all of them appear. */
export function folderOf({ DATA_DIR }: Config, storedAs: string): string {
  return join(DATA_DIR, 'files', storedAs.slice(0, 2), storedAs);
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Lets `fill` write into a new folder, then stores that durably. If anything fails, nothing is left. */
export async function store<Facts>(
  config: Config,
  fill: (folder: string) => Promise<Facts>,
): Promise<Facts & { storedAs: string }> {
  const storedAs = newId();
  const incoming = join(config.DATA_DIR, 'files', 'incoming', storedAs);
  const folder = folderOf(config, storedAs);
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  try {
    const facts = await fill(incoming);
    await Promise.all(['.', ...(await readdir(incoming))].map((name) => flush(join(incoming, name))));
    await mkdir(dirname(folder), { recursive: true });
    await rename(incoming, folder);
    await flush(dirname(folder));
    return { ...facts, storedAs };
  } finally {
    await removeFolder(incoming);
  }
}

export function removeFolder(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}
