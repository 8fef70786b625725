import type { Bytes } from '@grief/shared/vault/crypto';
import type { DocumentType } from '@grief/shared/vault/document-type';
import type { ComponentType } from 'react';

export interface ChosenFile {
  name: string;
  /** Not every source of files says. */
  size?: number;
  read(): Promise<Bytes>;
}

export interface ViewerProps {
  bytes: Bytes;
  type: DocumentType;
  /** The document's name, for screen readers. */
  label: string;
  onError(): void;
}

/** Shows a document, and leaves no copy behind. */
export interface Viewer {
  Pages: ComponentType<ViewerProps>;
  /** It fills the room that it is given, and cannot go inside a page that scrolls. */
  scrollsItself?: boolean;
}

export interface KeyStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface VaultAbilities {
  keyStore: KeyStore;
  /** Lets the user choose files, or none. Any copy that had to be made is erased once `take` has finished. */
  chooseFiles(take: (files: ChosenFile[]) => Promise<void>): Promise<void>;
  loadViewer(type: DocumentType): Promise<Viewer>;
}
