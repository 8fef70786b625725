import type { Api } from '../api';
import type { Session } from '../session';
import type { Keyring } from './keyring';

/** One signed-in user on one device: all that the vault's flows need. */
export interface VaultClient {
  userId: string;
  api: Api;
  fetch: Session['fetch'];
  keyring: Keyring;
}
