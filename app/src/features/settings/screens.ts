import type { Screens } from '../../routes';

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
  Settings: {
    path: 'settings',
    title: 'Settings',
    load: async () => (await import('./settings-screen')).SettingsScreen,
  },
  Profile: {
    path: 'settings/profile',
    title: 'About you',
    load: async () => (await import('./profile-screen')).ProfileScreen,
  },
  Reminder: {
    path: 'settings/reminder',
    title: 'Daily reminder',
    load: async () => (await import('./reminder-screen')).ReminderScreen,
  },
  SigningIn: {
    path: 'settings/signing-in',
    title: 'Signing in',
    load: async () => (await import('./signing-in-screen')).SigningInScreen,
  },
  ChangeEmail: {
    path: 'settings/email',
    title: 'Your email address',
    load: async () => (await import('./change-email-screen')).ChangeEmailScreen,
  },
  Export: {
    path: 'settings/export',
    title: 'Download your data',
    load: async () => (await import('./export/export-screen')).ExportScreen,
  },
  DeleteAccount: {
    path: 'settings/delete',
    title: 'Delete your account',
    load: async () => (await import('./delete-account-screen')).DeleteAccountScreen,
  },
  Privacy: {
    path: 'privacy',
    title: 'Your privacy',
    phase: 'always',
    load: async () => (await import('./privacy-screen')).PrivacyScreen,
  },
};
