import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Finder: undefined;
  }
}

export const finderScreens: Screens = {
  Finder: {
    path: 'funeral-homes',
    title: 'Funeral homes',
    load: async () => (await import('./finder-screen')).FinderScreen,
  },
};
