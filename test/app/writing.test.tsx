import { addDays, localDay } from '@grief/shared/dates';
import { RichText, toPlainText } from '@grief/shared/rich-text';
import { MARKS, NODES } from '@grief/shared/rich-text-parts';
import { ORPCError } from '@orpc/client';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useSWRConfig } from 'swr';
import { AppServicesContext } from '../../app/src/data/app-services';
import { useServerData } from '../../app/src/data/use-server-data';
import { UserDataProvider } from '../../app/src/data/user-data';
import { DOCUMENTS, useVault } from '../../app/src/data/vault/hooks';
import { DeviceContext } from '../../app/src/device/context';
import { editorAbilities } from '../../app/src/device/phone/editor';
import { memoryDatabase } from '../stand-ins/memory-database';
import { closeWebViews, webViews } from '../stand-ins/web-view';
import { addPerson, saveRecords } from '../support/clients';
import {
  caretToEnd,
  checkIn,
  entry,
  onServer,
  paste,
  SCRIPTS,
  TABLE,
  wordsOnServer,
} from '../support/writing';
import { openApp, press, server, type } from './phone';

jest.mock('react-native-webview', () => jest.requireActual('../stand-ins/web-view'));

test('a check-in leads to an entry, and both show in the journal', async () => {
  const user = await server.signUp();
  await saveRecords(
    user,
    'checkIn',
    [-2, -3].map((ago) => checkIn(user, addDays(localDay(), ago))),
  );
  await openApp(user);
  await press('Check in');
  await press('Heavy');
  await press('Lonely');
  await press('Save check-in');
  await press('Write about this');
  await type('Your entry', 'Nobody rang.');
  await press('Done');
  await type('Search your entries', 'RANG');
  expect(await screen.findByText('1 entry matches.')).toBeOnTheScreen();
  await press('Check-ins');
  expect(await screen.findByText('Lonely')).toBeOnTheScreen();
  await press('Patterns');
  expect(await screen.findByLabelText(/Mood chart, with 3 of/)).toBeOnTheScreen();
});

test('a Reflect prompt opens an entry', async () => {
  await openApp(await server.signUp(), '/reflect');
  await press(/Anger/);
  await press(/most unfair/);
  expect(await screen.findByLabelText('Your entry')).toBeOnTheScreen();
});

test('a letter is written and printed', async () => {
  const user = await server.signUp();
  await addPerson(user);
  const device = await openApp(user, '/letters');
  await screen.findByText("Write what you'd like to say to Tom");
  await press('Write a letter');
  await press('Help me begin');
  await press('Thank you for…');
  await press('Print or save as PDF');
  expect(device.print).toHaveBeenCalledWith(expect.stringContaining('<p>Dear Tom,</p>'));
});

function signedInWith(database) {
  const device = {
    openDatabase: () => database,
    network: { isOnline: () => true, subscribe: () => () => {} },
  };
  return ({ children }) => (
    <DeviceContext value={device}>
      <AppServicesContext value={{ session: {} }}>
        <UserDataProvider profile={{ id: 'margaret' }}>{children}</UserDataProvider>
      </AppServicesContext>
    </DeviceContext>
  );
}

test('work that ends after signing out has nothing to refresh, and does not fail', async () => {
  const useBoth = () => ({ tasks: useServerData('tasks', async () => []), mutate: useSWRConfig().mutate });
  const { result, unmount } = renderHook(useBoth, { wrapper: signedInWith(memoryDatabase()) });
  const { tasks, mutate } = result.current;
  await act(() => mutate('tasks', ['Order flowers'], { revalidate: false }));
  expect(result.current.tasks).toMatchObject({ data: ['Order flowers'], mutate: tasks.mutate });
  unmount();
  expect(await Promise.all([tasks.mutate(), mutate('tasks')])).toEqual([undefined, undefined]);
});

test('the vault still refreshes after the same user has signed in again', async () => {
  const wrapper = signedInWith(memoryDatabase());
  renderHook(useVault, { wrapper }).unmount();
  const load = jest.fn().mockResolvedValue([]);
  const useBoth = () => ({ vault: useVault(), documents: useServerData(DOCUMENTS, load).data });
  const { result } = renderHook(useBoth, { wrapper });
  await waitFor(() => expect(result.current.documents).toEqual([]));
  load.mockResolvedValue(['The will']);
  await act(() => result.current.vault.refresh());
  await waitFor(() => expect(result.current.documents).toEqual(['The will']));
});

test('what the server has refused stays erased when the connection then drops', async () => {
  const database = memoryDatabase();
  const wrapper = signedInWith(database);
  const load = jest.fn().mockResolvedValue(['Order flowers']);
  const { result } = renderHook(() => useServerData('tasks', load), { wrapper });
  const onDevice = () => database.read((reader) => reader.all('cache'));
  await waitFor(async () => expect(await onDevice()).toEqual([['Order flowers']]));

  for (const failure of [new ORPCError('NOT_FOUND'), new TypeError('Network request failed')]) {
    load.mockRejectedValue(failure);
    await act(() => result.current.mutate());
    expect(result.current).toMatchObject({ gone: true, data: undefined });
    expect(await onDevice()).toEqual([]);
  }
});

describe("the phone's own editor, with tentap's page in Chromium", () => {
  afterAll(closeWebViews);

  const text = (words, ...marks) => ({
    type: 'text',
    text: words,
    ...(marks.length > 0 && { marks: marks.map((type) => ({ type })) }),
  });
  const node = (type, ...content) => ({ type, content });
  const line = (words) => node('paragraph', text(words));
  const body = node(
    'doc',
    { ...node('heading', text('Sunday')), attrs: { level: 2 } },
    node('paragraph', text('both', ...MARKS), { type: 'hardBreak' }, text('---')),
    node('bulletList', node('listItem', line('milk'))),
    { ...node('orderedList', node('listItem', line('ring Anna'))), attrs: { start: 3 } },
    node('blockquote', line(SCRIPTS.join(' '))),
    line('Tom\'s "best" `${window.ran = 1}` \\n \u2028 </script>'),
  );

  async function editorPage() {
    await waitFor(() => expect(webViews.current).toBeDefined());
    const page = webViews.current;
    const box = page.getByRole('textbox', { name: 'Your entry' });
    await box.waitFor();
    return { page, box };
  }

  test('gives back all that it was given, and each edit as it is made', async () => {
    for (const name of NODES) expect(JSON.stringify(body)).toContain(name);
    const user = await server.signUp();
    const withNul = { ...body, content: [line('\0'), ...body.content] };
    await saveRecords(user, 'journalEntry', [entry('', { body: withNul })]);
    await openApp(user, '/journal', editorAbilities);

    await press(/Sunday both/);
    await (await editorPage()).box.click();
    await press('Back');
    await screen.findByText(/Sunday both/);
    expect(screen.queryByText(/Only on this phone/)).toBeNull();

    await press(/Sunday both/);
    const first = await editorPage();
    await caretToEnd(first.box);
    await first.box.press('Enter');
    await paste(first.box, TABLE);
    await first.box.press('Enter');
    expect(await first.page.evaluate('window.ran')).toBeUndefined();

    fireEvent(screen.getByTestId('web-view'), 'contentProcessDidTerminate');
    const { page, box } = await editorPage();
    await caretToEnd(box);
    await page.keyboard.type('\n'.repeat(40));
    await press('Bold');
    await screen.findByRole('checkbox', { name: 'Bold', checked: true });
    await page.keyboard.type('I miss');
    await page.setViewportSize({ width: 350, height: 200 });
    await page.waitForFunction('getSelection().getRangeAt(0).getBoundingClientRect().bottom <= innerHeight');
    await page.keyboard.type(' you');
    await page.evaluate('true');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    const words = `\n${toPlainText(body)}\nFlowers £40\nHall £90${'\n'.repeat(41)}I miss you`;
    await waitFor(async () => expect(await wordsOnServer(user, 'journalEntry')).toEqual([words]), {
      interval: 300,
    });
    const { content } = RichText.parse((await onServer(user, 'journalEntry'))[0].body);
    expect(content.slice(1, 1 + body.content.length)).toEqual(body.content);
    expect(content.at(-1)).toEqual(node('paragraph', text('I miss you', 'bold')));
  });
});
