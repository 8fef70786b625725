import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Letters: undefined;
    /** Without an id, begins a letter. */
    Letter: { id?: string } | undefined;
  }
}

export const lettersScreens: Screens = {
  Letters: {
    path: 'letters',
    title: 'Letters',
    load: async () => (await import('./letters-screen')).LettersScreen,
  },
  Letter: {
    path: 'letter/:id?',
    title: 'A letter',
    load: async () => (await import('./letter-screen')).LetterScreen,
  },
};
