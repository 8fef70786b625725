import { importDirectory } from '@grief/server/features/finder/directory/import';
import { LEEDS_CSV, writeDataFile } from '../support/directory';
import { checkScreen, expect, test } from './fixtures';

test.beforeAll(({ server }) => importDirectory(server.db, writeDataFile(server, 'leeds.csv', LEEDS_CSV)));

async function search(page, words) {
  await page.getByRole('textbox', { name: 'Town or postcode' }).fill(words);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

test('acceptance 10: without location, a typed town gives distances and nonsense gives no results', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp(), '/funeral-homes', { permissions: [] });
  await page.route('**/styles/positron', (route) => route.abort());
  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.getByText('You can type a town or a postcode instead.')).toBeVisible();
  await checkScreen(page, 'finder-empty');

  await Promise.all([page.waitForRequest('**/styles/positron'), search(page, 'leeds')]);
  await expect(page.getByRole('button', { name: /miles away/ })).toHaveText([
    /0\.3 miles away.*Oakfield.*0113 496 0123/,
    /Hill Top/,
    /Wharfe/,
  ]);
  await expect(page.locator('.maplibregl-map')).toHaveCount(0);
  await page.getByRole('button', { name: /Oakfield/ }).click();
  await expect(page.getByRole('button', { name: 'Call 0113 496 0123' })).toBeVisible();
  await checkScreen(page, 'finder-result');
  await page.getByRole('button', { name: 'Close' }).click();

  await search(page, 'qzxwvk');
  await expect(page.getByRole('heading', { name: 'Place not found' })).toBeVisible();
  await search(page, 'Sheffield');
  await expect(page.getByRole('heading', { name: 'None within 16 miles' })).toBeVisible();
  await page.getByRole('button', { name: 'Look within 31 miles' }).click();
  await expect(page.getByRole('button', { name: /Oakfield/ })).toBeVisible();

  await page.context().setOffline(true);
  await search(page, 'York');
  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Town or postcode' })).toHaveValue('York');
});

test('near me shows a map whose pins follow the filter', async ({ server, open }) => {
  const here = { permissions: ['geolocation'], geolocation: { latitude: 53.81, longitude: -1.56 } };
  const page = await open(await server.signUp(), '/funeral-homes', here);
  const road = {
    type: 'geojson',
    data: {
      type: 'LineString',
      coordinates: [
        [-1.5, 53.78],
        [-1.7, 53.91],
      ],
    },
  };
  const layers = [
    { id: 'land', type: 'background', paint: { 'background-color': '#eee' } },
    { id: 'road', type: 'line', source: 'road' },
  ];
  await page.route('**/styles/positron', (route) =>
    route.fulfill({ json: { version: 8, sources: { road }, layers } }),
  );

  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.locator('.maplibregl-marker')).toHaveCount(3);
  await checkScreen(page, 'finder');
  await page.getByRole('region', { name: 'Map' }).press('Shift+Tab');
  await expect(page.getByRole('radio', { name: 'All' })).toBeFocused();
  await page.getByRole('radio', { name: 'Crematoria' }).click();
  await expect(page.locator('.maplibregl-marker')).toHaveCount(1);
  await page.locator('.maplibregl-marker').click();
  await expect(page.getByRole('heading', { name: 'Hill Top Crematorium' })).toBeVisible();
});
