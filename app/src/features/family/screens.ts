import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Family: undefined;
    NewSpace: { personId?: string } | undefined;
    Join: { code?: string } | undefined;
    Space: { spaceId: string };
  }
}

export const familyScreens: Screens = {};
