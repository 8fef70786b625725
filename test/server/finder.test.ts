import { rmSync } from 'node:fs';
import { loadGazetteer } from '@grief/server/core/places/gazetteer';
import { importDirectory } from '@grief/server/features/finder/directory/import';
import { importPostcodes } from '@grief/server/features/finder/postcodes';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { sampleDirectory } from '../../dev/stand-ins/sample-directory';
import { LEEDS_CSV, writeDataFile } from '../support/directory';
import { startServer } from '../support/server';

let server, user;
beforeAll(async () => {
  server = await startServer();
  user = await server.signUp();
});
beforeEach(() => server.db.deleteFrom('directorySources').execute());
afterAll(() => server.close());

const search = (place, more) => user.api.finder.search({ place, country: 'GB', ...more });
const names = async (...query) => (await search(...query)).results.map(({ name }) => name);
const load = (name, contents) => importDirectory(server.db, writeDataFile(server, name, contents));
const NEAR_LEEDS = ['Oakfield Funeral Service', 'Hill Top Crematorium', 'Wharfe & Daughters'];

test.each([
  ['leeds', 'GB', 'Leeds, England, United Kingdom'],
  ['  LEEDS,  west yorkshire, UK ', 'US', 'Leeds, England, United Kingdom'],
  ['12 Mill Lane, Otley', 'GB', 'Otley, City and Borough of Leeds'],
  ['Portland, ME', 'US', 'Portland, Maine, United States'],
  ['portland maine', 'GB', 'Portland, Maine, United States'],
  ['St Louis', 'US', 'St. Louis, Missouri, United States'],
  ['Zurich', 'GB', 'Switzerland'],
  ['New York', 'US', 'New York City, New York, United States'],
  ['London, Ontario', 'GB', 'London, Ontario, Canada'],
  ['perth wa', 'GB', 'Perth, Western Australia, Australia'],
  ['Hull', 'GB', 'Kingston upon Hull'],
  ['Bombay', 'GB', 'Mumbai'],
  ['90210-1234', 'US', 'Beverly Hills 90210, California'],
  ['Berlin 10115', 'GB', 'Germany'],
  ['leeds west yorkshire', 'GB', 'Leeds, England'],
  ['12 mill lane otley', 'GB', 'Otley'],
  ['funeral homes near york', 'GB', 'York, England'],
  ['north london', 'GB', 'London, England'],
  ['Devon', 'GB', 'Exeter, England'],
  ['Texas', 'US', 'Houston, Texas'],
  ['Washington', 'US', 'District of Columbia'],
  ['Manchster', 'GB', 'Manchester, England, United Kingdom'],
  ['Nanchester', 'GB', 'Manchester, England'],
  ['Glasgo', 'GB', 'Glasgow'],
  ['Otely', 'GB', 'Otley'],
  ['Reading Berks', 'GB', 'Reading, England'],
  ['Reading Berks', 'US', 'Reading, Pennsylvania'],
  ['Newport, Salop., UK', 'GB', 'Newport, England'],
  ['Newport Gwent', 'GB', 'Newport, Wales'],
  ['Barnstaple North Devon', 'GB', 'Barnstaple'],
  ['Cheshire', 'GB', 'Chester, England'],
  ['Co Mayo', 'GB', 'Castlebar'],
  ['Castlebar, Co Mayo', 'IE', 'Castlebar'],
  ['Ballina, Co.Mayo, Ireland', 'AU', 'Ballina, Connacht'],
  ['County Tyrone', 'IE', 'Omagh'],
])('%j, typed in %s, is %s', async (typed, country, meant) => {
  expect((await search(typed, { country })).place.name).toContain(meant);
});

test.each([
  'abc',
  'hello',
  'death',
  'large',
  'phone',
  'zzzzqqq',
  'asdfgh',
  'Nowhereville',
  "'; drop table listings",
  '???',
  'Qwzx, UK',
  'near qwzx',
])('%j finds nothing', async (typed) => {
  expect(await search(typed)).toMatchObject({ outcome: 'placeNotFound', results: [] });
});

test('other postcodes ask for the town until they are imported', async () => {
  expect((await search('ls14ap')).outcome).toBe('postcodeUnknown');
  const rows = [
    ['GB', 'LS1', 'Leeds', 'England', 53.8, -1.55],
    ['GB', 'LS14', 'Seacroft', 'England', 53.82, -1.45],
    ['CA', 'M5V', 'Toronto', 'Ontario', 43.64, -79.4],
    ['AU', '2000', 'The Rocks', 'New South Wales', -33.86, 151.21],
    ['AU', '2000', 'Sydney', 'New South Wales', -33.87, 151.2],
    ['BE', '2000', 'Antwerpen', 'Vlaanderen', 51.22, 4.4],
  ].map((row) => [...row.slice(0, 4), '', '', '', '', '', ...row.slice(4), 4].join('\t'));
  await importPostcodes(
    server.db,
    await loadGazetteer(),
    writeDataFile(server, 'codes.txt', rows.join('\r\n')),
  );

  const meant = async (...query) => (await search(...query)).place.name.split(',')[0];
  expect(await meant('ls14ap')).toBe('Leeds LS1');
  expect(await meant('LS1 4')).toBe('Leeds LS1');
  expect(await meant('M5V 2T6')).toBe('Toronto M5V');
  expect(await meant('Sydney 2000', { country: 'BE' })).toBe('Sydney 2000');
  expect(await meant('2000', { country: 'BE' })).toBe('Antwerpen 2000');
});

test('results come nearest first, dialable, credited, by kind and by radius', async () => {
  await load('leeds.csv', LEEDS_CSV);
  const { results, credits } = await search('Leeds');
  expect(results.map(({ name }) => name)).toEqual(NEAR_LEEDS);
  expect(results[0]).toMatchObject({
    phone: '+441134960123',
    phoneDisplay: '0113 496 0123',
    distanceKm: 0.42,
  });
  expect(credits[0]).toContain('OpenStreetMap');
  expect(await names('Leeds', { kind: 'crematorium' })).toEqual(['Hill Top Crematorium']);
  expect(await names(undefined, { lat: 53.796, lon: -1.548, radiusKm: 50 })).toEqual([
    ...NEAR_LEEDS,
    'Minster Funerals',
  ]);
  expect((await search('Sheffield')).outcome).toBe('noneNearby');
  expect((await search('Sydney')).outcome).toBe('noDirectory');
  expect(server.logs()).not.toMatch(/Sheffield|53\.796/);
});

test('a search reaches across the date line', async () => {
  await load('fiji.csv', 'name,lat,lon\nTaveuni Funerals,-16.8,-179.98\n');
  expect(await names(undefined, { lat: -16.8, lon: 179.98 })).toEqual(['Taveuni Funerals']);
});

test('a spreadsheet works as its operator saved it', async () => {
  await load('leeds.csv', LEEDS_CSV);
  const clean = (await search('Leeds')).results;
  const saved = [
    '\uFEFFOur directory, January;;;;;',
    ';;;;;',
    ' NAME ;Category;Address;Telephone;Latitude;Longitude',
    'Oakfield Funeral Service ;Funeral Directors;12 Mill Lane, Leeds;1134960123;53,8;-1,55',
    '',
    'Hill Top Crematorium;CREMATORIUM;;n/a;53,845;−1,6',
    'Wharfe & Daughters;funeral home;3 Bridge End, Otley;441134960456;53,905° N;1,69° W',
  ];
  await load('leeds.csv', saved.join('\r\n'));
  expect((await search('Leeds')).results).toEqual(clean);
});

test('an import drops what would hurt or mislead, and says why', async () => {
  const rows = [
    'Valley Mortuary,38.75,-121.28,0.9',
    'The Valley Mortuary Inc.,38.7501,-121.2801,0.9',
    'Chapel of the Oaks,38.76,-121.28,0.9',
    'Petersen & Tierney,38.77,-121.28,0.9',
    ',38.75,-121.28,0.9',
    'Northside Adult Correctional Facility,38.75,-121.28,0.91',
    'Oak Neighbours Club,38.75,-121.28,0.4',
    'Hutton Monuments,38.75,-121.28,0.9',
    'Gibbons Funeral Home (Closed),38.75,-121.28,0.9',
    'County Coroner,38.75,-121.28,0.9',
    'Leeds Mortuary,53.8,-1.55,0.9',
    'Rainbow Pet Cremation,38.75,-121.28,0.9',
    'Comma Funerals,38,75,-121,28,0.9',
  ];
  const report = await load('roseville.csv', ['name,lat,lon,confidence', ...rows].join('\n'));
  expect(await names('Roseville, California')).toEqual([
    'Valley Mortuary',
    'Chapel of the Oaks',
    'Petersen & Tierney',
  ]);
  for (const why of [
    '1 with no name (row 6)',
    '3 unlikely',
    '1 marked as closed',
    '2 morgues',
    '1 for pets',
    '1 with no usable position',
    '1 duplicates',
  ]) {
    expect(report).toContain(`skipped ${why}`);
  }
});

test('OpenStreetMap comes as GeoJSON or from Overpass, and a place in both is shown once', async () => {
  const tags = { shop: 'funeral_directors', name: 'Oakfield' };
  const outline = [
    [
      [-1.551, 53.799],
      [-1.549, 53.799],
      [-1.549, 53.801],
      [-1.551, 53.801],
    ],
  ];
  await load('a.geojson', {
    features: [
      { properties: tags, geometry: { type: 'Polygon', coordinates: outline } },
      {
        properties: { tags: { shop: 'bicycle', name: 'Spokes' } },
        geometry: { type: 'Point', coordinates: [-1.55, 53.8] },
      },
    ],
  });
  expect((await search('Leeds')).results).toMatchObject([{ name: 'Oakfield', distanceKm: 0.42 }]);
  await load('b.json', {
    elements: [{ center: { lat: 53.8, lon: -1.55 }, tags: { ...tags, 'contact:phone': '0113 496 0123' } }],
  });
  expect((await search('Leeds')).results).toMatchObject([{ name: 'Oakfield', phone: '+441134960123' }]);
});

test.each([
  ['', 'it is empty'],
  ['name,lat,lon\n', 'no funeral homes'],
  ['name,town\nOakfield,Leeds', 'no header row'],
  [LEEDS_CSV.slice(0, 100), 'never closed'],
  [LEEDS_CSV.slice(0, 185), 'stops in the middle of row 3'],
  ['{"features": [', 'cut short'],
  [{ elements: [], remark: 'Query timed out' }, 'only part'],
  [{ elements: [{ lat: 1, lon: 1, tags: { amenity: 'cafe', name: 'Cup' } }] }, 'no funeral homes'],
])('a bad file keeps the old listings: %j', async (contents, why) => {
  await load('leeds.csv', LEEDS_CSV);
  await expect(load('leeds.csv', contents)).rejects.toThrow(why);
  expect(await names('Leeds')).toEqual(NEAR_LEEDS);
});

test("a deployment's files are loaded at start, and go when they are taken away", async () => {
  const file = writeDataFile(server, 'leeds.csv', LEEDS_CSV, 'directory');
  await server.spawn();
  await expect.poll(() => names('Leeds')).toEqual(NEAR_LEEDS);
  rmSync(file);
  await server.spawn();
  await expect.poll(() => names('Leeds')).toEqual([]);
});

test('samples show only when handed in, say what they are, and give way to a real directory', async () => {
  expect((await search('Leeds')).outcome).toBe('noDirectory');
  server.services.spareDirectory = sampleDirectory;
  const { results, caution } = await search('Sydney');
  expect(results[0].phone).toMatch(/^\+6125550\d{4}$/);
  expect(caution).toContain('samples');
  await load('leeds.csv', LEEDS_CSV);
  expect(await search('Sydney')).toMatchObject({ outcome: 'noDirectory', caution: null });
});
