import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { createURL } from 'expo-linking';
import { install } from 'react-native-quick-crypto';
import { FONTS } from '../ui/tokens';
import { FONT_FILES } from './font-files';
import { accountAbilities } from './phone/accounts';
import { audioAbilities } from './phone/audio';
import { openDatabase } from './phone/database';
import { DateField } from './phone/date-field';
import { editorAbilities } from './phone/editor';
import { finderAbilities } from './phone/finder';
import { network } from './phone/network';
import { photoAbilities } from './phone/photos';
import { reminderAbilities } from './phone/reminders';
import { secrets } from './phone/secrets';
import { sharing } from './phone/sharing';
import { Shell, toast } from './phone/shell';
import { vaultAbilities } from './phone/vault';
import type { Device } from './types';

// Hermes has no WebCrypto, which ids and the vault need.
install();

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
  throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the address of its server.');

export const device: Device = {
  noun: 'phone',
  serverUrl,
  linkPrefixes: [createURL('/'), serverUrl],
  network,
  tabs: null,
  secrets,
  openDatabase,
  typography: { families: FONTS, scale: () => 1 },
  // The system's own faces are better than no app.
  loadFonts: () => loadAsync(FONT_FILES).catch(() => undefined),
  Shell,
  toast,
  DateField,
  onScreenChange: null,
  restart: () => void reloadAppAsync(),
  ...sharing,
  ...accountAbilities,
  ...audioAbilities,
  ...editorAbilities,
  ...finderAbilities,
  ...photoAbilities,
  ...reminderAbilities,
  ...vaultAbilities,
};
