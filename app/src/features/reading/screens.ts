import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Thoughts: undefined;
    Guides: undefined;
    Article: { id: string };
  }
}

export const readingScreens: Screens = {};
