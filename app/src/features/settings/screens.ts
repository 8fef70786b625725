import type { Screens } from '../../routes';
import { ChangeEmailScreen } from './change-email-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { ExportScreen } from './export/export-screen';
import { PrivacyScreen } from './privacy-screen';
import { ProfileScreen } from './profile-screen';
import { ReminderScreen } from './reminder-screen';
import { SettingsScreen } from './settings-screen';
import { SigningInScreen } from './signing-in-screen';

declare module '../../routes' {
  interface Routes {
    Settings: undefined;
    Profile: undefined;
    Reminder: undefined;
    SigningIn: undefined;
    ChangeEmail: undefined;
    Export: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: { path: 'settings', title: 'Settings', component: SettingsScreen },
  Profile: { path: 'settings/profile', title: 'About you', component: ProfileScreen },
  Reminder: { path: 'settings/reminder', title: 'Daily reminder', component: ReminderScreen },
  SigningIn: { path: 'settings/signing-in', title: 'Signing in', component: SigningInScreen },
  ChangeEmail: { path: 'settings/email', title: 'Your email address', component: ChangeEmailScreen },
  Export: { path: 'settings/export', title: 'Download your data', component: ExportScreen },
  DeleteAccount: { path: 'settings/delete', title: 'Delete your account', component: DeleteAccountScreen },
  Privacy: { path: 'privacy', title: 'Your privacy', phase: 'always', component: PrivacyScreen },
};
