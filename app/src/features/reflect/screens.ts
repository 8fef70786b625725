import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Reflect: undefined;
  }
}

export const reflectScreens: Screens = {};
