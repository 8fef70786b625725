import { localDay } from '@grief/shared/dates';
import { counted } from '../../../data/counted';
import { loadPhoto } from '../../../data/photo-cache';
import type { AccountAbilities } from '../../../device/abilities/accounts';
import { createArchive, type Contents } from './archive';
import { gather, type Sources } from './gather';
import { photoPath } from './page';
import { dataFiles, readablePages, startPage } from './text-files';

export interface Progress {
  label: string;
  /** From 0 to 1. */
  done: number;
}

interface Entry {
  path: string;
  read(): Promise<Contents>;
}

/** Makes the ZIP and hands it to the user, holding one photo or document at a time. Gives what it had to leave out. */
export async function makeExport(
  sources: Sources & Pick<AccountAbilities, 'startFile'>,
  onProgress: (progress: Progress) => void,
  signal: AbortSignal,
): Promise<string[]> {
  const { session, database, startFile } = sources;
  const gathered = await gather(sources);
  const { photoIds, documents, missing } = gathered;
  const pages = readablePages(gathered);
  const texts = [...pages, ...dataFiles(gathered)].map(([path, text]) => ({ path, read: async () => text }));
  const photos = photoIds.map((id) => ({
    path: photoPath(id),
    read: () => loadPhoto(session, database, id, 'full'),
  }));

  const archive = createArchive((part) =>
    startFile(
      `Grief Support Companion ${localDay()}${part > 1 ? ` part ${part}` : ''}.zip`,
      'application/zip',
    ),
  );
  const total = texts.length + photos.length + documents.length;
  let added = 0;

  /** Gives the paths that could not be read. One that cannot be written ends the export. */
  async function addAll(label: string, entries: Entry[], folder = ''): Promise<string[]> {
    const unread: string[] = [];
    for (const { path, read } of entries) {
      onProgress({ label, done: added++ / total });
      const contents = await read().catch(() => void unread.push(path));
      if (contents) await archive.add(folder + path, contents);
      if (signal.aborted) throw new Error('The export was stopped');
    }
    return unread;
  }

  try {
    await addAll('Adding your writing', texts);
    const lostPhotos = await addAll('Adding your photos', photos);
    if (lostPhotos.length > 0) missing.push(`${counted(lostPhotos.length, 'photo')} could not be fetched.`);
    for (const path of await addAll('Adding your documents', documents, 'Documents/'))
      missing.push(`The document ${path} could not be opened.`);
    await archive.add(...startPage(pages, missing));
    await archive.save();
    return missing;
  } catch (error) {
    archive.discard();
    throw error;
  }
}
