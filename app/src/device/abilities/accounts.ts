import type { AppleProof } from '@grief/shared/contract/apple';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@grief/shared/contract/passkeys';
import type { StoreName } from '@grief/shared/contract/premium';
import type { ComponentType, ReactNode } from 'react';

/** `declined` covers closing the system's sheet and having no passkey: browsers do not say which. */
export interface Passkeys {
  create(options: CreationOptions): Promise<Attestation | 'declined' | 'exists'>;
  get(options: RequestOptions): Promise<Assertion | 'declined'>;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Null if the user closed Apple's sheet. */
  prove(nonce: string): Promise<AppleProof | null>;
}

export interface Plan {
  productId: string;
  /** As the store writes it, in the user's currency. */
  price: string;
  /** What the price buys: "month", "3 months", "year". */
  period: string;
  /** Google Play's name for the product's base plan. */
  offerToken?: string;
}

export interface Receipt {
  token: string;
  /** Tells the store that it was delivered. Until then the store hands it over again at each start. */
  finish(): Promise<void>;
}

export interface Store {
  name: StoreName;
  plans(productIds: string[]): Promise<Plan[]>;
  /** `pending` is a payment that waits for a bank or a parent. */
  buy(plan: Plan, userId: string): Promise<Receipt | 'cancelled' | 'pending'>;
  /** What this store account has bought, on any device. It may ask for the store's password. */
  restore(): Promise<Receipt[]>;
  /** Hears of purchases that were left unfinished, or that complete while the Paywall is closed. */
  watch(hear: (receipt: Receipt) => void): () => void;
}

export interface Lock {
  /** Whether the phone has a face, fingerprint or passcode to ask for. */
  isAvailable(): Promise<boolean>;
  unlock(): Promise<boolean>;
  /** Draws over everything, open dialogs included. */
  Cover: ComponentType<{ children: ReactNode }>;
}

export interface OutgoingFile {
  write(bytes: Uint8Array<ArrayBuffer>): void;
  /** Hands it to the user, to keep wherever they choose. */
  save(): Promise<void>;
  discard(): void;
}

export interface AccountAbilities {
  passkeys: Passkeys | null;
  appleSignIn: AppleSignIn | null;
  store: Store | null;
  lock: Lock | null;
  /** For a file that is too big to hold in memory. */
  startFile(name: string, mime: string): OutgoingFile;
}
