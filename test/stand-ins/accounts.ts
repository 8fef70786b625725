import { standInVerifier } from '../../dev/stand-ins/accounts';

/** For the screens' tests: the token is the user as JSON, and the code is their subject. */
const appleIdentity = {
  verify: async (token) => (token.startsWith('{"') ? JSON.parse(token) : null),
  redeem: async (subject) => ({ subject, refreshToken: `refresh-${subject}` }),
  revoke: async () => {},
};

export function accountStandIns() {
  return { stores: { apple: standInVerifier, google: standInVerifier }, appleIdentity };
}
