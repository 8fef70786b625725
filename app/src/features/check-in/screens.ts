import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    CheckIn: undefined;
  }
}

export const checkInScreens: Screens = {};
