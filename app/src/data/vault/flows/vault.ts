import { fingerprintOf } from '@grief/shared/vault/wraps';
import type { VaultClient } from '../client';
import { describe, download, fetchShelf, openShelf } from './documents';
import { draftSheet, nameContact, saveSheet, unlockWithSheet } from './recovery';
import { requestKey, reviewRequest, withdrawRequest } from './requests';
import { bringBack } from './rewrap';
import { confirmMember, restartSharing, share } from './sharing';
import { tend } from './tend';
import { finishUpload, lockFile, queuedDetails } from './uploads';
import { startAgain } from './user-key';

const FLOWS = {
  bringBack,
  confirmMember,
  describe,
  download,
  draftSheet,
  fetchShelf,
  finishUpload,
  lockFile,
  nameContact,
  openShelf,
  queuedDetails,
  requestKey,
  restartSharing,
  reviewRequest,
  saveSheet,
  share,
  startAgain,
  tend,
  unlockWithSheet,
  withdrawRequest,
};

type Bound<Flow> = Flow extends (client: VaultClient, ...rest: infer Rest) => infer Result
  ? (...rest: Rest) => Result
  : never;

export type Vault = { [Name in keyof typeof FLOWS]: Bound<(typeof FLOWS)[Name]> } & {
  fingerprintOf: typeof fingerprintOf;
};

/** Every flow, for one user on one device. Screens reach this folder only through here, so it loads on demand. */
export function createVault(client: VaultClient): Vault {
  const flows = Object.entries<(client: VaultClient, ...rest: never[]) => unknown>(FLOWS);
  return {
    ...Object.fromEntries(flows.map(([name, flow]) => [name, flow.bind(null, client)])),
    fingerprintOf,
  } as Vault;
}
