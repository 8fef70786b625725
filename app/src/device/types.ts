import type { ComponentType, ReactNode } from 'react';
import type { Labels } from '../ui/field';
import type { Typography } from '../ui/theme';
import type { AccountAbilities } from './abilities/accounts';
import type { AudioAbilities } from './abilities/audio';
import type { LocalDatabase } from './abilities/database';
import type { EditorAbilities } from './abilities/editor';
import type { FinderAbilities } from './abilities/finder';
import type { PhotoAbilities } from './abilities/photos';
import type { ReminderAbilities } from './abilities/reminders';
import type { VaultAbilities } from './abilities/vault';

export interface DateFieldProps extends Labels {
  /** A day is YYYY-MM-DD and a time is HH:mm. */
  mode?: 'date' | 'time';
  value: string | null;
  onChange(value: string | null): void;
  /** The latest day on offer. */
  max?: string;
}

export interface Network {
  fetch(url: string, init?: RequestInit): Promise<Response>;
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}

/** The other windows that share this device's storage. */
export interface Tabs {
  tell(topic: string, message?: unknown): void;
  listen<Message>(topic: string, hear: (message: Message) => void): () => void;
  /** Runs `work` while no other tab runs work of the same name. */
  takeTurn<T>(name: string, work: () => Promise<T>): Promise<T>;
}

export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Sharing {
  copy(text: string): Promise<void>;
  /** Opens the system's share sheet, where there is one. Closing it is not an error. */
  share: ((text: string) => Promise<void>) | null;
  /** Hands a file to the user, to keep wherever they choose. */
  saveFile(name: string, mime: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the system's print dialog, which can also save a PDF. Make the page with `paper`. */
  print(page: string): Promise<void>;
}

/** All that differs between a phone and a browser. An ability that a platform lacks is null. */
export interface Device
  extends
    Sharing,
    EditorAbilities,
    PhotoAbilities,
    AudioAbilities,
    VaultAbilities,
    FinderAbilities,
    AccountAbilities,
    ReminderAbilities {
  /** What the user calls it: "saved on your phone". */
  noun: 'phone' | 'device';
  serverUrl: string;
  linkPrefixes: string[];
  network: Network;
  tabs: Tabs | null;
  /** The keychain. A browser has none, and its refresh token is a cookie that scripts cannot read. */
  secrets: Secrets | null;
  openDatabase(userId: string): LocalDatabase;
  typography: Typography;
  /** Resolves when the first screen may be drawn. */
  loadFonts(): Promise<void>;
  /** Wraps the app: shows toasts, and matches the system's bars to the theme. */
  Shell: ComponentType<{ children: ReactNode }>;
  toast(message: string): void;
  DateField: ComponentType<DateFieldProps>;
  /** Moves focus to a new screen, where the platform does not. */
  onScreenChange: (() => void) | null;
  restart(): void;
}
