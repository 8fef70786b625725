import { helpScreens } from './features/help/screens';
import { WelcomeScreen } from './features/sign-in/welcome-screen';
import type { Screens } from './routes';

/** All that a browser's first download holds. Help is here so that it opens however soon the connection drops. */
export const firstScreens: Screens = {
  Welcome: { path: '', title: 'Welcome', phase: 'signedOut', component: WelcomeScreen },
  ...helpScreens,
};
