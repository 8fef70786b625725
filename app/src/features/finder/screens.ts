import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Finder: undefined;
  }
}

export const finderScreens: Screens = {};
