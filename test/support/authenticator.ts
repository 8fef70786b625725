import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const sha256 = (data) => createHash('sha256').update(data).digest();
const hex = (digits) => Buffer.from(digits, 'hex');
const encoded = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, bytes]) => [name, bytes.toString('base64url')]));
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** A synced passkey as a phone holds it: it signs for real, and its counter is always 0. */
export function createAuthenticator(origin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]);
  const clientData = (fields) => Buffer.from(JSON.stringify({ origin, ...fields }));

  return {
    async create({ challenge, rp }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      // CBOR for { kty: EC2, alg: ES256, crv: P-256, x, y }.
      const key = [
        hex('a5010203262001215820'),
        Buffer.from(x, 'base64url'),
        hex('225820'),
        Buffer.from(y, 'base64url'),
      ];
      const data = Buffer.concat([
        header(rp.id, PRESENT | VERIFIED | HAS_KEY),
        Buffer.alloc(16),
        hex('0010'),
        rawId,
        ...key,
      ]);
      // CBOR for { fmt: 'none', attStmt: {}, authData }.
      const opening = hex('a363666d74646e6f6e656761747453746d74a068617574684461746158');
      const attestationObject = Buffer.concat([opening, Buffer.of(data.length), data]);
      return {
        id,
        response: encoded({
          attestationObject,
          clientDataJSON: clientData({ type: 'webauthn.create', challenge }),
        }),
      };
    },
    async get({ challenge, rpId }, { verified = true, ...fields } = {}) {
      const authenticatorData = header(rpId, PRESENT | (verified ? VERIFIED : 0));
      const clientDataJSON = clientData({ type: 'webauthn.get', challenge, ...fields });
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, sha256(clientDataJSON)]),
        privateKey,
      );
      return { id, response: encoded({ authenticatorData, clientDataJSON, signature }) };
    },
  };
}
