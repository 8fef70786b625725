import type { Screens } from '../../routes';
import { PlayerScreen } from './player-screen';
import { LibraryScreen } from './library-screen';

declare module '../../routes' {
  interface Routes {
    AudioLibrary: undefined;
    AudioPlayer: { id: string };
  }
}

export const audioScreens: Screens = {
  AudioLibrary: { path: 'listen', title: 'Listen', component: LibraryScreen },
  AudioPlayer: { path: 'listen/:id', title: 'Listen', component: PlayerScreen },
};
