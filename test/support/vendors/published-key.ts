import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/** Serves a key set at `path`, and gives a function that signs tokens with it. */
export async function publishKey(http, path) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: 'first' };
  http.get(path, async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...header }] }));
  return (claims) =>
    new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader(header)
      .sign(privateKey);
}
