import type { Screens } from '../../routes';
import { HardDateScreen } from './hard-date-screen';
import { HardDatesScreen } from './hard-dates-screen';

declare module '../../routes' {
  interface Routes {
    HardDates: undefined;
    /** Without an id, adds one. */
    HardDate: { id?: string } | undefined;
  }
}

export const hardDatesScreens: Screens = {
  HardDates: { path: 'hard-dates', title: 'Hard dates', component: HardDatesScreen },
  HardDate: { path: 'hard-date/:id?', title: 'A hard date', component: HardDateScreen },
};
