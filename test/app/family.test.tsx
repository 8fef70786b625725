import { screen } from '@testing-library/react-native';
import { createFamily, createSpace, invite } from '../support/family';
import { openApp, press, server, type } from './phone';

test('someone with no Person starts a space, invites a relative and manages them', async () => {
  const device = await openApp(await server.signUp(), '/family');
  await press('Start a family space');
  await type('Their name', 'Tom');
  await press('Create the space');
  await press('Edit name, dates or photo');
  await type('Their name', 'Thomas');
  await press('Save');
  await screen.findByRole('heading', { name: 'Remembering Thomas' });

  await press('Invite someone');
  await press('Create invitation');
  await press('Send the invitation');
  const anna = await server.signUp({ displayName: 'Anna' });
  await anna.api.spaces.join({ code: device.share.mock.calls[0][0] });
  await press('Done');
  await screen.findByText('Used by Anna');
  await press('Create invitation');
  await press('Done');
  await press(/^Revoke:/);
  await press('Revoke it');
  await screen.findByText('Revoked');
  await press('Back');

  await press('Manage Anna');
  await press('Remove from this space');
  await press('Remove');
  await screen.findByText(/^Only you so far\./);
  expect(await anna.api.spaces.list()).toHaveLength(0);
});

test('an invitation link opens in the app', async () => {
  const owner = await server.signUp();
  const { code } = await invite(owner, (await createSpace(owner)).id, 'viewer');
  await openApp(await server.signUp({ displayName: 'David' }), `/join/${code}`);
  await press('Join this space');
  expect(await screen.findByText('Viewer (you)')).toBeOnTheScreen();
});

test('an editor plans the funeral and prints the plan', async () => {
  const device = await openApp((await createFamily(server)).editor, '/funeral');
  await press('Add details');
  await type('Date', '2027-01-22');
  await type('Time', '11:30');
  await type('Budget', '£4k');
  await press('Save');

  await press('Start with the usual tasks');
  await screen.findByText('0 of 7 done');
  await press('Add a task');
  await type('What needs doing?', 'Order the flowers');
  await press('Save');
  await press('Add notes');
  await type('Notes for the family', 'No black');
  await press('Save');

  await press('Timeline');
  await press(/the service$/, 'radio');
  await screen.findByText('The day of the service.');
  await press('Costs');
  await press('Add a cost');
  await press('Flowers');
  await type('Quote', '180');
  await press('Save');
  await screen.findByText(/820 left of the/);

  await press('Print the plan');
  expect(device.print).toHaveBeenCalledWith(expect.stringMatching(/Order the flowers.*No black.*180/s));
});
