import type { Screens } from '../../routes';
import { CodeScreen } from './code-screen';
import { EmailScreen } from './email-screen';

declare module '../../routes' {
  interface Routes {
    Welcome: undefined;
    SignIn: undefined;
    SignInCode: undefined;
  }
}

export const signInScreens: Screens = {
  SignIn: { path: 'sign-in', title: 'Sign in', phase: 'signedOut', component: EmailScreen },
  SignInCode: { path: 'sign-in/code', title: 'Your code', phase: 'signedOut', component: CodeScreen },
};
