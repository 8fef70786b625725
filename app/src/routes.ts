import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * Every screen's name and parameters. A feature adds its own from its `screens.ts`, which is how features
 * link to each other without importing each other. Parameters show in the address bar, so they hold only ids.
 */
export interface Routes {
  Home: undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { screen: Name; params?: Routes[Name] }
    : { screen: Name; params: Routes[Name] };
}[keyof Routes];

export type Phase = 'signedOut' | 'onboarding' | 'ready';

export interface ScreenEntry<Props> {
  path: string;
  /** For the browser's tab and history, so it never holds a name or the user's words. */
  title: string;
  /** When it can be opened. Unless it says otherwise, once the user is signed in and set up. */
  phase?: Phase | 'always';
  component: ComponentType<Props>;
}

export type Screens = { [Name in keyof Routes]?: ScreenEntry<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to learn the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends RouteParams {}
  }
}
