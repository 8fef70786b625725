import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Checklist: undefined;
  }
}

export const checklistScreens: Screens = {};
