import type { Screens } from '../../routes';
import { HelpScreen } from './help-screen';

declare module '../../routes' {
  interface Routes {
    Help: undefined;
  }
}

export const helpScreens: Screens = {
  Help: { path: 'help', title: 'Get help now', phase: 'always', component: HelpScreen },
};
