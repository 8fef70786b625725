import type { Screens } from '../../routes';
import { TributeScreen } from './tribute-screen';
import { TributesScreen } from './tributes-screen';

declare module '../../routes' {
  interface Routes {
    Tributes: undefined;
    /** Without an id, begins one of that type. */
    Tribute: { id?: string; type?: 'obituary' | 'eulogy' };
  }
}

export const tributesScreens: Screens = {
  Tributes: { path: 'tributes', title: 'Obituary and eulogy', component: TributesScreen },
  Tribute: { path: 'tribute/:id?', title: 'A tribute', component: TributeScreen },
};
