import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    HardDates: undefined;
    /** Without an id, adds one. */
    HardDate: { id?: string } | undefined;
  }
}

export const hardDatesScreens: Screens = {
  HardDates: {
    path: 'hard-dates',
    title: 'Hard dates',
    load: async () => (await import('./hard-dates-screen')).HardDatesScreen,
  },
  HardDate: {
    path: 'hard-date/:id?',
    title: 'A hard date',
    load: async () => (await import('./hard-date-screen')).HardDateScreen,
  },
};
