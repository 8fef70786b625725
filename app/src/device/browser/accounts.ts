import type { AccountAbilities, Passkeys } from '../abilities/accounts';
import { startFile } from './sharing';

const library = (): Promise<typeof import('@simplewebauthn/browser')> => import('@simplewebauthn/browser');

function declined(error: Error): 'declined' {
  if (error.name === 'NotAllowedError' || error.name === 'AbortError') return 'declined';
  throw error;
}

const passkeys: Passkeys = {
  create: async (optionsJSON) =>
    (await library())
      .startRegistration({ optionsJSON })
      .catch((error: Error) => (error.name === 'InvalidStateError' ? 'exists' : declined(error))),
  get: async (optionsJSON) => (await library()).startAuthentication({ optionsJSON }).catch(declined),
};

export const accountAbilities: AccountAbilities = {
  passkeys: 'PublicKeyCredential' in window ? passkeys : null,
  appleSignIn: null,
  store: null,
  lock: null,
  startFile,
};
