import type { PhotoSize } from '@grief/shared/contract/files';
import { PHOTO_SPACE_HEADER } from '@grief/shared/photo-sizes';
import type { LocalDatabase, Writer } from '../device/abilities/database';
import type { Bytes } from '../device/abilities/photos';
import { PlainError } from './api';
import type { Session } from './session';

/** About 25 MB of thumbnails. */
const MOST_KEPT = 600;

interface Kept {
  key: string;
  keptAt: number;
  /** Null for the user's own portraits. */
  spaceId: string | null;
}

export class PhotoGone extends PlainError {}

/** A photo never changes, so the device's copy is used whenever it has one. Full sizes are not kept. */
export async function loadPhoto(
  session: Session,
  database: LocalDatabase,
  id: string,
  size: PhotoSize,
): Promise<Bytes> {
  const key = `photos/${id}/${size}`;
  const kept = await database.read((reader) => reader.get<Bytes>('bytes', key));
  if (kept) return kept;

  const response = await session.fetch(`/api/${key}`);
  if (response.status === 404) throw new PhotoGone('That photo is no longer here.');
  if (!response.ok || !response.headers.get('content-type')?.startsWith('image/'))
    throw new Error(`A photo got ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (size === 'full') return bytes;
  const spaceId = response.headers.get(PHOTO_SPACE_HEADER);
  const keeping = database.write(async (writer) => {
    await writer.put('bytes', key, bytes);
    await writer.put('cache', key, { key, keptAt: Date.now(), spaceId } satisfies Kept);
  });
  // The server still has it, so a device with no room just goes without the copy.
  keeping.catch(() => undefined);
  return bytes;
}

async function forget(writer: Writer, choose: (kept: Kept[]) => Kept[]): Promise<void> {
  for (const { key } of choose(await writer.all<Kept>('cache', 'photos/'))) {
    await writer.delete('bytes', key);
    await writer.delete('cache', key);
  }
}

/** Forgets the photos that were fetched longest ago. */
export function trimPhotos(database: LocalDatabase): Promise<void> {
  return database.write((writer) =>
    forget(writer, (kept) => kept.sort((a, b) => b.keptAt - a.keptAt).slice(MOST_KEPT)),
  );
}

export function forgetPhotosOf(writer: Writer, spaceId: string): Promise<void> {
  return forget(writer, (kept) => kept.filter((photo) => photo.spaceId === spaceId));
}
