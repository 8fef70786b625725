import { checkScreen, expect, test } from './fixtures';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a guide never opened before reads offline, and leads on to another and to a tool', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), '/guides');
  await expect(heading(page, 'The first days and weeks')).toBeVisible();
  await checkScreen(page, 'guides');
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'Any time' }).click();
  await expect(page.getByRole('link', { name: 'The first 48 hours' })).toHaveCount(0);
  await page.getByRole('link', { name: 'When to seek help' }).click();
  await expect(heading(page, 'After six months or so')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('you can hardly eat');
  await expect(page.getByRole('main')).not.toContainText('**');

  await page.getByRole('button', { name: 'When sleep will not come' }).click();
  await expect(heading(page, 'When sleep will not come')).toBeInViewport();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('link', { name: 'Talk to a person' }).click();
  await expect(heading(page, 'You can talk to a person now')).toBeVisible();
});

test('articles are on the device after a visit to Home, with the server then out of reach', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open(user);
  await expect(page.getByRole('link', { name: 'Grief thoughts' })).toBeVisible();
  const isKept = async (name) => {
    const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open(name));
    return result(database.transaction('cache').objectStore('cache').count('articles'));
  };
  await expect.poll(() => page.evaluate(isKept, `user-${user.id}`)).toBe(1);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/thoughts');
  await expect(heading(page, 'Other people')).toBeVisible();
  await checkScreen(page, 'thoughts');
  await page.getByRole('link', { name: 'Ambushed in the supermarket' }).click();
  await expect(page.getByText('It is the marmalade that does it.')).toBeVisible();

  await page.goto('/read/no-such-article');
  await expect(heading(page, 'This article is not available')).toBeVisible();
  await page.getByRole('link', { name: 'See all the guides' }).click();
  await page.getByRole('link', { name: 'Paying for a funeral' }).click();
  await expect(page.getByRole('link', { name: 'the Funeral Rule' })).toHaveAttribute(
    'href',
    /^https:.*ftc\.gov/,
  );
  await checkScreen(page, 'article');
});
