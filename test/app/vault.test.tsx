import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { createSpace } from '../support/family';
import { pdfOf } from '../support/pdf';
import { chosenFile, vaultDevice } from '../support/vault';
import { openApp, press, server, type } from './phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-pdf-renderer', () => jest.requireActual('react-native-pdf-renderer/dist/mock'));

test('a sheet is printed, then a file and a photo are added, opened, shared, renamed and deleted', async () => {
  const user = await server.signUp();
  await createSpace(user);
  const will = pdfOf(['Last will']);
  const device = await openApp(user, '/vault', {
    chooseFiles: (take) => take([chosenFile('scan_001.pdf', will)]),
  });
  await press('Add a document');
  await press('Print or save the sheet');
  await press('I have put the sheet somewhere safe');
  expect(device.print).toHaveBeenCalledWith(expect.stringContaining('Group 7'));
  await press('Choose files');

  await press(/scan_001/);
  await screen.findByText(`Showing ${will.length} bytes as pdf`);
  await press('Rename or move');
  await type('Name', 'The will');
  await press('Save');
  await screen.findByRole('heading', { name: 'The will' });
  await press('Download');
  expect(device.saveFile).toHaveBeenCalledWith('The will.pdf', 'application/pdf', new Uint8Array(will));
  await press('Share');
  await press(/^Share with them/);
  await screen.findByText('Shared here');
  await press('Back');
  await press('Delete');
  await press('Delete it');

  await screen.findByText('Keep the papers in one place');
  await press('Add a document');
  await press('Take a photo');
  await press(/Photo, /);
  expect(await screen.findByText(/^Showing \d+ bytes as jpg$/)).toBeOnTheScreen();
});

test('a new phone is unlocked with the sheet, and makes a new one', async () => {
  const user = await server.signUp();
  const lost = vaultDevice(user);
  const sheet = await lost.makeSheet();
  await lost.add('The will');

  const device = await openApp(user, '/vault');
  await press('Unlock my vault');
  await press(/Use my recovery sheet/);
  await type('Recovery code', sheet);
  await press('Unlock');
  await screen.findByText('The will');
  await press(/If you lose this phone/);
  await press('Make a new sheet');
  await press('Print or save the sheet');
  await waitFor(() => expect(device.print).toHaveBeenCalled());
  await expect(vaultDevice(user).unlockWithSheet(sheet)).rejects.toThrow('newer one');
});

test('signing out of a borrowed phone warns before it wipes a key that has no recovery', async () => {
  const user = await server.signUp();
  const phone = vaultDevice(user);
  await createSpace(user);
  await phone.tend();
  await phone.add('The will');

  await openApp(await server.signIn(user.email), '/settings', { keyStore: phone.keyStore });
  await press('Sign out');
  await press('No, it is shared or borrowed');
  await screen.findByText('You could be locked out of your vault');
  expect(await phone.isLocked()).toBe(false);
  await press('Sign out anyway');
  await screen.findByText('Email me a code');
  expect(await phone.isLocked()).toBe(true);
});

test("the phone's own picker and PDF viewer leave no copy behind, even after a crash", async () => {
  const copies = (folder = Paths.cache) =>
    folder.list().flatMap((each) => (each instanceof Directory ? copies(each) : each));
  const will = new Uint8Array(pdfOf(['Last will']));
  function copyInto(folder) {
    const file = new File(Paths.cache, folder, 'copy.pdf');
    file.create({ intermediates: true });
    file.write(will);
    return file;
  }
  ['previews', 'DocumentPicker'].forEach(copyInto);
  expect(copies()).toHaveLength(2);
  const { chooseFiles, loadViewer } = (await import('../../app/src/device/phone/vault')).vaultAbilities;
  expect(copies()).toEqual([]);

  getDocumentAsync.mockImplementation(async () => ({
    assets: [{ name: 'Will.pdf', uri: copyInto('DocumentPicker').uri }],
  }));
  await openApp(await server.signUp(), '/vault/add', { chooseFiles, loadViewer });
  await press('I have written the code down');
  await press('Choose files');
  await screen.findByText('Only you can see it');
  expect(copies()).toEqual([]);

  await press(/Only you can see it/);
  await waitFor(() => expect(copies()).toHaveLength(1));
  expect(await copies()[0].bytes()).toEqual(will);
  await press('Back');
  await waitFor(() => expect(copies()).toEqual([]));

  await press('Add a document');
  await press('Take a photo');
  await press(/Photo, /);
  await press('Make it larger');
  expect(copies()).toEqual([]);
});
