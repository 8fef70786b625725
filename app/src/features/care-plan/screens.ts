import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    CarePlan: undefined;
  }
}

export const carePlanScreens: Screens = {
  CarePlan: {
    path: 'care-plan',
    title: 'Your care plan',
    load: async () => (await import('./care-plan-screen')).CarePlanScreen,
  },
};
