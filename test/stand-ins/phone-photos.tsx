import { readFileSync } from 'node:fs';

/** A library and a camera that both hold one photo. Uploads really go to the server. */
export function photoAbilities() {
  const photo = { jpeg: async () => new Uint8Array(readFileSync('test/fixtures/garden.jpg')) };
  return {
    choosePhotos: async () => [photo],
    takePhoto: async () => [photo],
    pictureUri: (bytes, mime) => ({
      uri: `data:${mime};base64,${Buffer.from(bytes).toString('base64')}`,
      release() {},
    }),
    async upload({ url, headers, bytes, onProgress }) {
      const response = await fetch(url, { method: 'PUT', headers, body: Buffer.from(bytes) });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}
