import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Breathing: undefined;
  }
}

export const breathingScreens: Screens = {
  // Help leads here, so it opens signed out too.
  Breathing: {
    path: 'breathe',
    title: 'Breathe',
    phase: 'always',
    load: async () => (await import('./breathing-screen')).BreathingScreen,
  },
};
