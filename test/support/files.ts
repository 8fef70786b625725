import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const GARDEN_JPEG = 'test/fixtures/garden.jpg';
export const GARDEN_HEIC = 'test/fixtures/garden.heic';

/** Asks for an upload token. `put(body)` then sends any body under it. */
export async function offerFile(user, size, { id = randomUUID(), spaceId = null, ...given } = {}) {
  const purpose = given.purpose ?? (spaceId ? 'photo' : 'portrait');
  const mime = given.mime ?? (purpose === 'vault' ? 'application/octet-stream' : 'image/jpeg');
  const { token } = await user.api.files.offer({ id, purpose, spaceId, mime, size });
  const headers = { 'content-type': mime, 'x-upload-token': token };
  const put = (body, sender = user) =>
    sender.fetch('/api/files', { method: 'PUT', headers, body, duplex: 'half' });
  return { id, token, put };
}

/** Uploads a file as a device would, and gives its id. A refusal is thrown with the server's words. */
export async function uploadFile(user, bytes, label?) {
  const { id, put } = await offerFile(user, bytes.length, label);
  const response = await put(bytes);
  if (!response.ok) throw Object.assign(new Error(), await response.json());
  return id;
}

/** A photo for a space, or without one the user's own portrait. */
export const uploadPhoto = (user, spaceId = null) => uploadFile(user, readFileSync(GARDEN_JPEG), { spaceId });
