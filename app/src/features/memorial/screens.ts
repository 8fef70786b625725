import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Memorial: { spaceId?: string } | undefined;
  }
}

export const memorialScreens: Screens = {};
