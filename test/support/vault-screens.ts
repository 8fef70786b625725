import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const row = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });
export const heading = (page, name) => page.getByRole('heading', { name });
export const words = (page, text) => page.getByRole('main').getByText(text);

/** Presses a button or follows a link. */
export function press(page, name) {
  const named = { name, exact: true };
  return page.getByRole('button', named).or(page.getByRole('link', named)).click();
}

/** On "Add a document", chooses files given as `{ name: bytes }`. */
export async function chooseFiles(page, files) {
  // From disk, because Playwright takes many seconds to pass a large buffer into the page.
  const folder = mkdtempSync(join(tmpdir(), 'grief-chosen-'));
  page.context().on('close', () => rmSync(folder, { recursive: true }));
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose files')]);
  await chooser.setFiles(Object.keys(files).map((name) => join(folder, name)));
}

/** From a locked vault to an open one. */
export async function unlockWithSheet(page, code) {
  await press(page, 'Unlock my vault');
  await press(page, /^Use my recovery sheet/);
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await press(page, 'Unlock');
  await page.getByRole('link', { name: 'Add a document' }).waitFor();
}
