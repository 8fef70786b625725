import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Settings: undefined;
    Privacy: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: {
    path: 'settings',
    title: 'Settings',
    load: async () => (await import('./settings-screen')).SettingsScreen,
  },
};
