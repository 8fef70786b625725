import type { Screens } from '../../routes';
import { HelpScreen } from './help-screen';

declare module '../../routes' {
  interface Routes {
    Help: undefined;
  }
}

export const helpScreens: Screens = {
  // Part of the first download, so that it opens however soon the connection drops.
  Help: { path: 'help', title: 'Get help now', phase: 'always', component: HelpScreen },
};
