import { openDB, type IDBPDatabase } from 'idb';
import type { KeyStore } from '../abilities/vault';

const STORE = 'secrets';

/** Apart from the user's own database, which signing out erases. */
async function withDatabase<T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  const database = await openDB('vault-keys', 1, { upgrade: (fresh) => fresh.createObjectStore(STORE) });
  return work(database).finally(() => database.close());
}

/** Each value is encrypted under a key that the browser will use for this site, but will not hand to a script. */
export const keyStore: KeyStore = {
  async get(name) {
    const stored = await withDatabase((database) => database.get(STORE, name));
    if (!stored) return null;
    const { key, iv, ciphertext } = stored;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext));
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      key,
      new TextEncoder().encode(value),
    );
    await withDatabase((database) => {
      const { store, done } = database.transaction(STORE, 'readwrite', { durability: 'strict' });
      return Promise.all([store.put({ key, iv, ciphertext }, name), done]);
    });
  },
  remove: (name) => withDatabase((database) => database.delete(STORE, name)),
};
