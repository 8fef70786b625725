import type { Screens } from '../../routes';
import { BreathingScreen } from './breathing-screen';

declare module '../../routes' {
  interface Routes {
    Breathing: undefined;
  }
}

export const breathingScreens: Screens = {
  // Help leads here, so it opens signed out too.
  Breathing: { path: 'breathe', title: 'Breathe', phase: 'always', component: BreathingScreen },
};
