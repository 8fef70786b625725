import type { StoreName } from '@grief/shared/contract/premium';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns';

export interface AccountTables {
  challenges: {
    value: string;
    purpose: 'add-passkey' | 'use-passkey' | 'apple';
    userId: string | null;
    expiresAt: Timestamp;
  };
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer<ArrayBuffer>;
    counter: number;
    name: string;
    createdAt: Timestamp;
    /** It signs in at once, but counts as recent proof only from this moment. */
    provesFrom: Timestamp;
    usedAt: Timestamp | null;
  };
  appleIdentities: {
    subject: string;
    userId: string;
    /** Kept only to be revoked. It is useless without the operator's Apple key. */
    refreshToken: string;
  };
  purchases: {
    store: StoreName;
    id: string;
    userId: string;
    /** Null while the store grants nothing for it. */
    until: Timestamp | null;
    renews: boolean;
    /** A later purchase took its place, so it never grants anything again. */
    replaced: Generated<boolean>;
    /** When the store was asked. */
    checkedAt: Timestamp;
  };
}
