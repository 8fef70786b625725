import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    AudioLibrary: undefined;
    AudioPlayer: { id: string };
  }
}

export const audioScreens: Screens = {
  AudioLibrary: {
    path: 'listen',
    title: 'Listen',
    // The player comes with the list, so that a download opens even if the connection drops.
    async load() {
      const [{ LibraryScreen }] = await Promise.all([import('./library-screen'), import('./player-screen')]);
      return LibraryScreen;
    },
  },
  AudioPlayer: {
    path: 'listen/:id',
    title: 'Listen',
    load: async () => (await import('./player-screen')).PlayerScreen,
  },
};
