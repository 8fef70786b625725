import type { Screens } from '../../routes';
import { CheckInScreen } from './check-in-screen';

declare module '../../routes' {
  interface Routes {
    CheckIn: undefined;
  }
}

export const checkInScreens: Screens = {
  CheckIn: { path: 'check-in', title: 'Check in', component: CheckInScreen },
};
