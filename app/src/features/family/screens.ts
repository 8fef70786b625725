import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Family: undefined;
    Space: { spaceId: string };
  }
}

export const familyScreens: Screens = {};
