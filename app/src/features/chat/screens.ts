import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Chats: undefined;
    GuidedSessions: undefined;
  }
}

export const chatScreens: Screens = {};
