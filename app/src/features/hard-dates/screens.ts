import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    HardDates: undefined;
  }
}

export const hardDatesScreens: Screens = {};
