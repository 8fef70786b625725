import { screen, waitFor } from '@testing-library/react-native';
import { memoryDatabase } from '../stand-ins/memory-database';
import { createFamily } from '../support/family';
import { addMemory, sendForm } from '../support/memories';
import { openApp, press, server, type } from './phone';

test('a memory is photographed, changed, printed and deleted', async () => {
  const { viewer } = await createFamily(server);
  const device = await openApp(viewer, '/memories');
  await screen.findByText('Gather your memories of Tom');
  await press('Add a memory');
  await type('What do you remember?', 'The tree on the hill');
  await press('Take a photo');
  await screen.findByLabelText('Chosen photo 1');
  await press('Add to the board');

  await press(/The tree on the hill/, 'link');
  await press('Edit');
  await type('The memory', 'The <oak> שלום');
  await press('Save');
  await screen.findByText('From David');
  await press('Back');
  await press('Print a keepsake book');
  await waitFor(() => expect(device.print).toHaveBeenCalled());
  expect(device.print.mock.calls[0][0]).toMatch(/Tom[^]*data:image\/jpeg;base64[^]*The &#60;oak&#62; שלום/);

  await press(/The <oak>/, 'link');
  await press('Delete this memory');
  await press('Delete it');
  expect(await screen.findByText('Gather your memories of Tom')).toBeOnTheScreen();
});

test('a change that is given up while its photo is being sent is cut off, and not saved afterwards', async () => {
  const { spaceId, viewer } = await createFamily(server);
  await addMemory(viewer, spaceId, 'The tin of string');
  const upload = jest.fn(
    ({ signal }) => new Promise((_, cutOff) => signal.addEventListener('abort', cutOff)),
  );
  const device = await openApp(viewer, '/memories', { upload });
  await press(/The tin of string/, 'link');
  await press('Edit');
  await press('Take a photo');
  await screen.findByText('Remove photo');
  await press('Save');
  await waitFor(() => expect(upload).toHaveBeenCalled());
  await press('Discard my changes');
  await press('Discard them');
  await waitFor(() => expect(device.toast).toHaveBeenCalledWith(expect.stringContaining('Saving stopped')));
  expect((await viewer.api.memories.list({ spaceId })).memories).toMatchObject([{ photo: null }]);
});

test('words that a full phone cannot keep are not left without a question', async () => {
  const { viewer } = await createFamily(server);
  const device = await openApp(viewer, '/memories');
  await screen.findByText('Gather your memories of Tom');
  await press('Add a memory');
  device.openDatabase().write = () => Promise.reject(new Error('The disk is full'));
  await type('What do you remember?', 'The tree on the hill');
  await waitFor(() => expect(device.toast).toHaveBeenCalledWith(expect.stringContaining('not being kept')));
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test("a memorial is written, published and shared, and a visitor's memory approved", async () => {
  const { spaceId, owner, viewer } = await createFamily(server);
  await addMemory(viewer, spaceId, 'The tin of string');
  const database = memoryDatabase();
  const samePhone = { openDatabase: () => database };
  await openApp(owner, '/memorial', { ...samePhone, upload: () => Promise.reject(new Error('No signal')) });
  await press(/About them/);
  await type('Headline', 'Always early');
  await press('Save');
  await press(/Photos/);
  await press('Add photos');
  await type('Caption for photo 1', 'Plot fourteen');
  await press('Save');
  await screen.findByText(/^A photo could not be sent/);
  screen.unmount();

  const device = await openApp(await server.signIn(owner.email), '/memorial', samePhone);
  await press(/You have unsaved changes/);
  await press('Save');
  await press(/Stories/);
  await press('Choose from the board');
  await press(/From David/);
  await press('Done');
  await press('Save');
  await press(/The service and donations/);
  await type('Charity or cause', 'The hospice');
  await press('Save');

  await press('Publish the page');
  await press('Publish');
  await press('Share the link');
  const [url] = device.share.mock.calls[0];
  expect(await (await fetch(url)).text()).toMatch(
    /Always early[^]*Plot fourteen[^]*The tin of string[^]*The hospice/,
  );
  await press('Print QR code cards');
  await waitFor(() => expect(device.print).toHaveBeenCalledWith(expect.stringContaining(url.slice(-24))));

  await owner.api.memorial.acceptMemories({ spaceId, acceptsMemories: true });
  await sendForm(`${url}/memories`, { name: 'Priya', text: 'He mended our gate.' });
  await press(/Memories from visitors/);
  await press('Approve the memory from Priya');
  await waitFor(async () => expect(await (await fetch(url)).text()).toContain('He mended our gate.'));
});
