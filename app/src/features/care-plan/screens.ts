import type { Screens } from '../../routes';
import { CarePlanScreen } from './care-plan-screen';

declare module '../../routes' {
  interface Routes {
    CarePlan: undefined;
  }
}

export const carePlanScreens: Screens = {
  CarePlan: { path: 'care-plan', title: 'Your care plan', component: CarePlanScreen },
};
