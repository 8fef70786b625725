import type { Generated } from 'kysely';
import type { Timestamp } from '../columns';

interface MemberKey {
  spaceId: string;
  userId: string;
  keyId: string;
}

export interface VaultTables {
  vaultKeys: {
    id: string;
    userId: string;
    publicKey: string;
    verifier: string;
    sheet: string | null;
    isFirst: boolean;
    retired: Generated<boolean>;
    namedContact: Generated<boolean>;
    createdAt: Timestamp;
  };
  vaultContacts: { keyId: string; contactKeyId: string; sealedKey: string };
  vaultRequests: {
    id: string;
    keyId: string;
    publicKey: string;
    toContact: boolean;
    answer: string | null;
    expiresAt: Timestamp;
  };
  vaultDocuments: { id: string; ownerId: string; keyId: string; sealedKey: string; details: string };
  vaultEpochs: {
    spaceId: string;
    epoch: number;
    checkValue: string;
    previousKey: string | null;
    closed: Generated<boolean>;
  };
  vaultGrants: MemberKey & { epoch: number; sealedKey: string };
  vaultConfirmations: MemberKey & { onlyFor: string | null };
  vaultShares: {
    documentId: string;
    spaceId: string;
    ownerId: string;
    epoch: number;
    boxedKey: string;
    lapsed: boolean;
  };
  /** A view. */
  vaultMemberKeys: MemberKey & {
    publicKey: string;
    retired: boolean;
    joinedWith: boolean;
    trusted: boolean;
    vouchedBy: string[];
    granted: boolean;
  };
}
