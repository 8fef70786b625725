import type { Focus } from '@grief/shared/contract/profile';
import type { Generated } from 'kysely';
import type { Timestamp } from '../columns';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string | null;
    displayName: Generated<string>;
    region: string | null;
    timeZone: Generated<string>;
    reminderTime: string | null;
    focus: Generated<Focus[]>;
    adult: Generated<boolean>;
    aiEnabled: Generated<boolean>;
    consentedAt: Timestamp | null;
    /** The latest expiry among the user's verified purchases. */
    premiumUntil: Timestamp | null;
    createdAt: Timestamp;
  };
  emailChallenges: {
    id: string;
    email: string;
    codeHash: string;
    tries: Generated<number>;
    expiresAt: Timestamp;
  };
  signIns: {
    id: Generated<string>;
    userId: string;
    familyHash: string;
    tokenHash: string;
    userAgent: string;
    createdAt: Timestamp;
    refreshedAt: Timestamp;
    /** When the user last showed on this device that the account is theirs. */
    provedAt: Timestamp | null;
  };
  erasedSignIns: { hash: string };
}
