import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    CheckIn: undefined;
  }
}

export const checkInScreens: Screens = {
  CheckIn: {
    path: 'check-in',
    title: 'Check in',
    load: async () => (await import('./check-in-screen')).CheckInScreen,
  },
};
