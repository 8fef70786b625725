import { screen, waitFor } from '@testing-library/react-native';
import { memoryDatabase } from '../stand-ins/memory-database';
import { photoAbilities } from '../stand-ins/phone-photos';
import { addPerson, ownAddress } from '../support/clients';
import { createFamily } from '../support/family';
import { addMemory } from '../support/memories';
import { openApp, press, server, type } from './phone';

/** A phone whose storage outlasts the app. */
function phoneOf(user, extra) {
  const database = memoryDatabase();
  const upload = jest.fn(photoAbilities().upload);
  const abilities = { openDatabase: () => database, upload, ...extra };
  const count = async (table, prefix) => (await database.read((reader) => reader.all(table, prefix))).length;
  return {
    database,
    upload,
    open: (path) => openApp(user, path, abilities),
    async restart(path) {
      screen.unmount();
      await openApp(await server.signIn(user.email), path, abilities);
    },
    holds: ({ forms, photos }) =>
      waitFor(async () =>
        expect(await Promise.all([count('forms'), count('uploads'), count('bytes', 'photo/')])).toEqual([
          forms,
          photos,
          photos,
        ]),
      ),
  };
}

test('a new space comes back with its person and photo after the phone ends the app', async () => {
  const user = await server.signUp();
  await addPerson(user);
  const phone = phoneOf(user);
  await phone.open('/family');
  await press('Start a family space');
  await screen.findByDisplayValue('Tom');
  await phone.holds({ forms: 0, photos: 0 });
  await press('Someone else');
  await type('Their name', 'Joan');
  await press('Take a photo');
  await screen.findByText('Remove photo');

  await phone.restart('/settings');
  await press('Sign out');
  await screen.findByText('Something you began is not finished');
  await phone.restart('/family');
  await press('Start a family space');
  await screen.findByText(/It is not saved yet/);
  expect(screen.getByRole('radio', { name: 'Someone else' })).toBeChecked();
  expect(phone.upload).not.toHaveBeenCalled();
  await press('Create the space');
  await screen.findByRole('heading', { name: 'Remembering Joan' });
  expect(await user.api.spaces.list()).toMatchObject([{ deathDate: null, photoId: expect.any(String) }]);
  await phone.holds({ forms: 0, photos: 0 });
});

test.each([
  ['task', '/funeral', 'Add a task', 'What needs doing?', 'Save'],
  ['cost', '/funeral/SPACE/cost', null, 'What is it for?', 'Save'],
  ['space', '/family', 'Start a family space', 'Their name', 'Create the space'],
  ['Person', '/people', 'Add someone', 'Their name', 'Save'],
  ['hard date', '/hard-dates', 'Add a date', 'What is the day?', 'Save'],
])(
  'a new %s that was saved just as the app ended is not offered again',
  async (noun, at, add, label, save) => {
    const { spaceId, owner } = await createFamily(server);
    await addPerson(owner);
    const path = at.replace('SPACE', spaceId);
    const phone = phoneOf(owner);
    const { write } = phone.database;
    const erase = jest.fn();
    phone.database.write = (work) =>
      write((writer) =>
        work({ ...writer, delete: (table, key) => (table === 'forms' ? erase : writer.delete)(table, key) }),
      );
    await phone.open(path);
    if (add) await press(add);
    await type(label, 'Rose ');
    if (noun === 'hard date') await type('When is it?', '1975-06-14');
    await press(save);
    await waitFor(() => expect(erase).toHaveBeenCalled());
    await phone.holds({ forms: 1, photos: 0 });

    phone.database.write = write;
    await phone.restart(path);
    if (add) await press(add);
    await phone.holds({ forms: 0, photos: 0 });
    expect(screen.getByLabelText(label)).not.toHaveDisplayValue(/Rose/);
  },
);

test('a task whose answer was lost is made once, and words typed afterwards never replace it', async () => {
  const { spaceId, owner } = await createFamily(server);
  const titles = async () => (await owner.api.funeral.get({ spaceId })).tasks.map(({ title }) => title);
  const address = ownAddress();
  let lost;
  async function lossy(url, init) {
    const answer = await fetch(url, {
      ...init,
      headers: { ...Object.fromEntries(new Headers(init?.headers)), ...address },
    });
    if (lost?.test(url)) throw new TypeError('Network request failed');
    return answer;
  }
  const phone = phoneOf(owner, {
    network: { fetch: lossy, isOnline: () => true, subscribe: () => () => {} },
  });
  async function addUnanswered(title) {
    await press('Add a task');
    await type('What needs doing?', title);
    lost = /\/(tasks|funeral)$/;
    await press('Save');
    await waitFor(async () => expect(await titles()).toContain(title));
    await screen.findByRole('button', { name: 'Save', busy: false });
  }

  await phone.open('/funeral');
  await addUnanswered('Flowers');
  lost = /\/funeral$/;
  await phone.restart('/funeral');
  await press('Add a task');
  await screen.findByDisplayValue('Flowers');
  await press('Save');
  await phone.holds({ forms: 0, photos: 0 });
  expect(await titles()).toEqual(['Flowers']);

  await addUnanswered('Cars');
  await type('What needs doing?', 'Music');
  lost = undefined;
  await phone.restart('/funeral');
  await screen.findByText('Cars');
  await press('Add a task');
  await screen.findByDisplayValue('Music');
  await press('Save');
  await phone.holds({ forms: 0, photos: 0 });
  expect(await titles()).toEqual(['Flowers', 'Cars', 'Music']);
});

test('a new space does not take on the details of a Person who was added after it was begun', async () => {
  const user = await server.signUp();
  const phone = phoneOf(user);
  await phone.open('/family');
  await press('Start a family space');
  await type('Their name', 'Joan');
  await addPerson(user);
  await phone.restart('/family');
  await press('Start a family space');
  await screen.findByRole('radio', { name: 'Tom' });
  await screen.findByDisplayValue('Joan');
  await press('Create the space');
  await screen.findByRole('heading', { name: 'Remembering Joan' });
  expect(await user.api.spaces.list()).toMatchObject([{ birthDate: null, deathDate: null }]);
});

test('a photo that is replaced, removed or discarded with its form is erased, and never sent', async () => {
  const { spaceId, owner } = await createFamily(server);
  await addMemory(owner, spaceId, 'The tin of string');
  const phone = phoneOf(owner);
  await phone.open('/people');
  await press('Add someone');
  await press('Take a photo');
  await screen.findByText('Remove photo');
  const chosen = () => phone.database.read((reader) => reader.all('forms'));
  const first = await chosen();
  await press('Change photo');
  await waitFor(async () => expect(await chosen()).not.toEqual(first));
  await phone.holds({ forms: 1, photos: 1 });
  await press('Back');
  await press('Leave');
  await phone.holds({ forms: 0, photos: 0 });

  await phone.restart('/memories');
  await press(/The tin of string/, 'link');
  await press('Edit');
  await press('Take a photo');
  await screen.findByText('Remove photo');
  await press('Discard my changes');
  await press('Discard them');
  await phone.holds({ forms: 0, photos: 0 });

  await phone.restart('/memorial');
  await press(/Photos/);
  for (const number of [1, 2]) {
    await press('Add photos');
    await screen.findByLabelText(`Caption for photo ${number}`);
    await screen.findByRole('button', { name: 'Save', busy: false });
  }
  await press('Back');
  await press(/You have unsaved changes/);
  await phone.holds({ forms: 1, photos: 2 });
  await press('Remove photo 1');
  await phone.holds({ forms: 1, photos: 1 });
  await press('Discard my changes');
  await press('Discard them');
  await phone.holds({ forms: 0, photos: 0 });
  expect(phone.upload).not.toHaveBeenCalled();
});

test("a saved Person's unsent portrait outlasts a discarded change, and goes with its removal", async () => {
  const phone = phoneOf(await server.signUp());
  phone.upload.mockRejectedValue(new Error('No signal'));
  await phone.database.write(async (writer) => {
    await writer.put('uploads', 'photo/stray', { id: 'stray', held: true, queuedAt: 0 });
    await writer.put('bytes', 'photo/stray', new Uint8Array(1));
  });
  await phone.open('/people');
  await phone.holds({ forms: 0, photos: 0 });

  await press('Add someone');
  await type('Their name', 'Tom');
  await press('Take a photo');
  await screen.findByText('Remove photo');
  await press('Save');
  await press(/Tom/, 'link');
  await press('Remove photo');
  await press('Back');
  await press('Leave');
  await press(/Tom/, 'link');
  await phone.holds({ forms: 0, photos: 1 });
  await press('Remove photo');
  await press('Save');
  await phone.holds({ forms: 0, photos: 0 });
});
