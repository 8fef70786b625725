import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    MemoryBoard: { spaceId?: string } | undefined;
  }
}

export const memoriesScreens: Screens = {};
