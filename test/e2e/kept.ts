import { expect } from './fixtures';

/** The keys in these tables of the user's database in the browser, and the text of any kept form. */
export function storedIn(page, user, ...tables) {
  return page.evaluate(
    async ([name, tables]) => {
      const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
      const database = await result(indexedDB.open(name));
      const store = (table) => database.transaction(table).objectStore(table);
      const requests = tables.map((table) => store(table).getAllKeys());
      if (tables.includes('forms')) requests.push(store('forms').getAll());
      const found = await Promise.all(requests.map(result));
      database.close();
      return found.flat().join();
    },
    [`user-${user.id}`, tables],
  );
}

export const restoredNotice = (page) => page.getByText('Here is what you began earlier.');

/** Reloads a form as soon as the last words typed into it are on the disk, and waits for it to come back. */
export async function reloadForm(page, user, lastTyped) {
  await expect.poll(() => storedIn(page, user, 'forms')).toContain(lastTyped);
  await page.reload();
  await expect(restoredNotice(page)).toBeVisible();
}
