import { accountAbilities } from './browser/accounts';
import { audioAbilities } from './browser/audio';
import { openDatabase } from './browser/database';
import { DateField } from './browser/date-field';
import { editorAbilities } from './browser/editor';
import { finderAbilities } from './browser/finder';
import { network } from './browser/network';
import { photoAbilities } from './browser/photos';
import { reminderAbilities } from './browser/reminders';
import { sharing } from './browser/sharing';
import { onScreenChange } from './browser/focus';
import { Shell, toast } from './browser/shell';
import { tabs } from './browser/tabs';
import { loadFonts, typography } from './browser/typography';
import { vaultAbilities } from './browser/vault';
import type { Device } from './types';

export const device: Device = {
  noun: 'device',
  serverUrl: location.origin,
  linkPrefixes: [],
  network,
  tabs,
  secrets: null,
  openDatabase,
  typography,
  loadFonts,
  Shell,
  toast,
  DateField,
  onScreenChange,
  restart: () => location.reload(),
  ...sharing,
  ...accountAbilities,
  ...audioAbilities,
  ...editorAbilities,
  ...finderAbilities,
  ...photoAbilities,
  ...reminderAbilities,
  ...vaultAbilities,
};
