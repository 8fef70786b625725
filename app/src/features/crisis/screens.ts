import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    CrisisProtocol: undefined;
  }
}

export const crisisScreens: Screens = {};
