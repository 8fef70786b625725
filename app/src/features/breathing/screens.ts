import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Breathing: undefined;
  }
}

export const breathingScreens: Screens = {};
