import { Platform } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { AccountAbilities, Passkeys } from '../abilities/accounts';
import { appleSignIn } from './apple-sign-in';
import { lock } from './lock';
import { startFile } from './sharing';
import { store } from './store';

function declined(failure: PasskeyError): 'declined' {
  if (['UserCancelled', 'NoCredentials', 'NoCreateOption'].includes(failure.error)) return 'declined';
  throw failure;
}

const passkeys: Passkeys = {
  create: (options) =>
    Passkey.create(options).catch((failure: PasskeyError) =>
      failure.error === 'CredentialAlreadyExists' ? 'exists' : declined(failure),
    ),
  get: (options) => Passkey.get(options).catch(declined),
};

export const accountAbilities: AccountAbilities = {
  passkeys: Passkey.isSupported() ? passkeys : null,
  appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
  store,
  lock,
  startFile,
};
