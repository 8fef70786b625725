import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Tributes: undefined;
    /** Without an id, begins one of that type. */
    Tribute: { id?: string; type?: 'obituary' | 'eulogy' };
  }
}

export const tributesScreens: Screens = {
  Tributes: {
    path: 'tributes',
    title: 'Obituary and eulogy',
    load: async () => (await import('./tributes-screen')).TributesScreen,
  },
  Tribute: {
    path: 'tribute/:id?',
    title: 'A tribute',
    load: async () => (await import('./tribute-screen')).TributeScreen,
  },
};
