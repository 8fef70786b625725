import { screen, waitFor } from '@testing-library/react-native';
import { createSpace } from '../support/family';
import { pdfOf } from '../support/pdf';
import { chosenFile, vaultDevice } from '../support/vault';
import { openApp, press, server, type } from './phone';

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
