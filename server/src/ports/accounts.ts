import type { StoreName } from '@grief/shared/contract/premium';

/** What a store says of a subscription at this moment. */
export interface Subscription {
  /** The account that the app named when it was bought. */
  accountId: string | null;
  /** Null unless it grants premium. */
  until: Date | null;
  renews: boolean;
  /** The subscription whose place it took. */
  replaces: string | null;
  /** Null unless the store is waiting to hear that it was delivered. */
  acknowledge: (() => Promise<unknown>) | null;
}

/** Each throws only when the store cannot be asked. */
export interface PurchaseVerifier {
  /** The subscription that a device's receipt names, or null for a false one. */
  readReceipt(token: string): Promise<string | null>;
  /** Null for a false notification. A true one may be about no subscription, as a test is. */
  readNotification(body: unknown, authorization: string | undefined): Promise<{ id: string | null } | null>;
  /** Null if the store knows of no such subscription to one of our products. */
  lookUp(id: string): Promise<Subscription | null>;
}

export interface AppleUser {
  subject: string;
  nonce: string;
  /** Only if Apple has verified it. */
  email: string | null;
  /** The address is one of Apple's relays, or was not given. */
  hidden: boolean;
}

export interface AppleIdentity {
  /** Null for a token that is not Apple's, not for this app, or out of date. */
  verify(identityToken: string): Promise<AppleUser | null>;
  /** Null if Apple refuses the code. */
  redeem(authorizationCode: string): Promise<{ subject: string; refreshToken: string } | null>;
  revoke(refreshToken: string): Promise<void>;
}

export interface AccountPorts {
  stores: Record<StoreName, PurchaseVerifier | null>;
  appleIdentity: AppleIdentity | null;
}
