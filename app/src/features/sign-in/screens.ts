import type { Screens } from '../../routes';
import { WelcomeScreen } from './welcome-screen';

declare module '../../routes' {
  interface Routes {
    Welcome: undefined;
    SignIn: undefined;
    SignInCode: undefined;
  }
}

export const signInScreens: Screens = {
  Welcome: { path: '', title: 'Welcome', phase: 'signedOut', component: WelcomeScreen },
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    phase: 'signedOut',
    load: async () => (await import('./email-screen')).EmailScreen,
  },
  SignInCode: {
    path: 'sign-in/code',
    title: 'Your code',
    phase: 'signedOut',
    load: async () => (await import('./code-screen')).CodeScreen,
  },
};
