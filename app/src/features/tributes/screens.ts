import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Tributes: undefined;
  }
}

export const tributesScreens: Screens = {};
