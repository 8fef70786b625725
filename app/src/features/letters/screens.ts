import type { Screens } from '../../routes';
import { LetterScreen } from './letter-screen';
import { LettersScreen } from './letters-screen';

declare module '../../routes' {
  interface Routes {
    Letters: undefined;
    /** Without an id, begins a letter. */
    Letter: { id?: string } | undefined;
  }
}

export const lettersScreens: Screens = {
  Letters: { path: 'letters', title: 'Letters', component: LettersScreen },
  Letter: { path: 'letter/:id?', title: 'A letter', component: LetterScreen },
};
