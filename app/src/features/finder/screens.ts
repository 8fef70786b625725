import type { Screens } from '../../routes';
import { FinderScreen } from './finder-screen';

declare module '../../routes' {
  interface Routes {
    Finder: undefined;
  }
}

export const finderScreens: Screens = {
  Finder: { path: 'funeral-homes', title: 'Funeral homes', component: FinderScreen },
};
