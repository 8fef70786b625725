import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '../../app/src/app';
import { FONTS } from '../../app/src/ui/tokens';
import { Field } from '../../app/src/ui/field';
import { memoryDatabase } from '../stand-ins/memory-database';
import { accountAbilities } from '../stand-ins/phone-accounts';
import { editorAbilities } from '../stand-ins/phone-editor';
import { photoAbilities } from '../stand-ins/phone-photos';
import { vaultAbilities } from '../stand-ins/phone-vault';
import { clientsOf, ownAddress } from '../support/clients';

export const server = clientsOf(JSON.parse(process.env.TEST_SERVER));

/** A phone whose native modules are stood in for. A test adds the abilities that only its own screens need. */
function testDevice(abilities) {
  const keychain = new Map();
  const database = memoryDatabase();
  const address = ownAddress();
  return {
    noun: 'phone',
    serverUrl: server.url,
    linkPrefixes: [server.url],
    network: {
      fetch: (url, init) =>
        fetch(url, { ...init, headers: { ...Object.fromEntries(new Headers(init?.headers)), ...address } }),
      isOnline: () => true,
      subscribe: () => () => {},
    },
    tabs: null,
    secrets: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
    openDatabase: () => database,
    typography: { families: FONTS, scale: () => 1 },
    loadFonts: async () => {},
    Shell: ({ children }) => children,
    DateField: ({ label, value, onChange, error }) => (
      <Field label={label} value={value ?? ''} onChangeText={onChange} error={error} />
    ),
    onScreenChange: null,
    ...Object.fromEntries(
      ['toast', 'restart', 'copy', 'share', 'saveFile', 'print'].map((name) => [
        name,
        jest.fn(async () => {}),
      ]),
    ),
    ...editorAbilities(),
    ...photoAbilities(),
    ...vaultAbilities(),
    ...accountAbilities(),
    ...abilities,
  };
}

/** Opens the whole app at `path`, signed in as `user` unless that is null. Gives the device. */
export async function openApp(user, path = '/', abilities = {}) {
  const device = testDevice(abilities);
  await AsyncStorage.clear();
  if (user) {
    await AsyncStorage.setItem(
      'preference:session',
      JSON.stringify({ profile: await user.api.profile.get() }),
    );
    await device.secrets.set('refresh-token', user.refreshToken);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(server.url + path);
  const App = createApp(device);
  render(<App />);
  return device;
}

/** Finds and presses in one step, since a screen may draw the control afresh at any moment. */
export async function press(name, role = /button|link|radio|checkbox|tab/) {
  await waitFor(() => void fireEvent.press(screen.getByRole(role, { name, busy: false, disabled: false })));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
