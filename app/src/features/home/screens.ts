import type { Screens } from '../../routes';

export const homeScreens: Screens = {
  Home: { path: '', title: 'Home', load: async () => (await import('./home-screen')).HomeScreen },
};
