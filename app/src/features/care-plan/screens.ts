import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    CarePlan: undefined;
  }
}

export const carePlanScreens: Screens = {};
