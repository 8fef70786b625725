import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { publishKey } from './published-key';

const APPLE = 'https://appleid.apple.com';
const TEAM = 'TEAM123456';

export async function fakeAppleIdentity({ http, appId, saveFile }) {
  const sign = await publishKey(http, '/appleid.apple.com/auth/keys');
  const clientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Map();
  const revoked = [];
  const checkClient = ({ client_id, client_secret }) =>
    jwtVerify(client_secret, clientKey.publicKey, { issuer: TEAM, audience: APPLE, subject: client_id });

  http.post('/appleid.apple.com/auth/token', async ({ body }, reply) => {
    await checkClient(body);
    const sub = body.grant_type === 'authorization_code' && codes.get(body.code);
    if (!sub || !codes.delete(body.code)) return reply.code(400).send({ error: 'invalid_grant' });
    return {
      refresh_token: `refresh-${sub}`,
      id_token: await sign({ iss: APPLE, aud: body.client_id, sub }),
    };
  });
  http.post('/appleid.apple.com/auth/revoke', async ({ body }, reply) => {
    await checkClient(body);
    revoked.push(body.token);
    return reply.send();
  });

  return {
    settings: {
      APPLE_TEAM_ID: TEAM,
      APPLE_SIGN_IN_KEY_ID: 'SIGNINKEY1',
      APPLE_SIGN_IN_KEY: saveFile(
        'sign-in.p8',
        clientKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
    },
    revoked,
    /** What Apple's sheet hands to the app. */
    async prove(claims) {
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, claims.sub);
      return { authorizationCode, identityToken: await sign({ iss: APPLE, aud: appId, ...claims }) };
    },
  };
}
