import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    AudioLibrary: undefined;
  }
}

export const audioScreens: Screens = {};
