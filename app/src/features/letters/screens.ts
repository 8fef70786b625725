import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Letters: undefined;
  }
}

export const lettersScreens: Screens = {};
