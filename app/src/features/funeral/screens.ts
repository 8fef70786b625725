import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Funeral: { spaceId?: string } | undefined;
  }
}

export const funeralScreens: Screens = {};
