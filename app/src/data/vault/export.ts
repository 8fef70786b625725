import type { Bytes } from '@grief/shared/vault/crypto';
import { fileNameOf, safeName } from '@grief/shared/vault/details';
import type { VaultClient } from './client';
import { download, fetchShelf } from './flows/documents';

interface OwnDocuments {
  /** `path` is "Folder/Name.pdf", safe to unpack and never the same twice. `read` fetches and decrypts. */
  documents: { path: string; uploadedAt: string; read(): Promise<Bytes> }[];
  /** How many more there are, which this device cannot open. */
  unopened: number;
}

/** The user's own documents, to be read one at a time. */
export async function ownDocuments(client: VaultClient): Promise<OwnDocuments> {
  const { documents, locked, damaged } = await fetchShelf(client);
  const taken = new Set<string>();
  return {
    documents: documents
      .filter(({ own }) => own)
      .map((document) => {
        const first = `${safeName(document.folder)}/${fileNameOf(document)}`;
        let path = first;
        for (let copy = 2; taken.has(path.toLowerCase()); copy++)
          path = first.replace(/\.\w+$/, ` (${copy})$&`);
        taken.add(path.toLowerCase());
        return { path, uploadedAt: document.uploadedAt, read: () => download(client, document) };
      }),
    unopened: [...locked, ...damaged].filter(({ own }) => own).length,
  };
}
