import { randomUUID } from 'node:crypto';
import { ownAddress } from './clients';

export const addMemory = (user, spaceId, text, photoId = null) =>
  user.api.memories.add({ spaceId, id: randomUUID(), text, photoId });

/** Changes the memorial's draft, whatever its version. */
export async function draftMemorial(user, spaceId, fields) {
  const { version } = await user.api.memorial.get({ spaceId });
  return user.api.memorial.update({ spaceId, version, ...fields });
}

/** Gives the page's public address. */
export async function publishMemorial(owner, spaceId, fields = {}) {
  const { version } = await draftMemorial(owner, spaceId, fields);
  return (await owner.api.memorial.publish({ spaceId, version })).url;
}

/** Sends one of the public page's forms, as a browser without JavaScript would. */
export const sendForm = (url, fields, headers = ownAddress()) =>
  fetch(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  });
