import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    /** Without an id, a new conversation that is ready to type in. */
    Chats: { id?: string } | undefined;
    ChatHistory: undefined;
    GuidedSessions: undefined;
    GuidedSession: { templateId: string; id?: string };
  }
}

// Screens that share code are loaded together, which keeps that code out of the first download.
const conversations = (): Promise<typeof import('./conversation-screens')> =>
  import('./conversation-screens');
const lists = (): Promise<typeof import('./list-screens')> => import('./list-screens');

export const chatScreens: Screens = {
  Chats: {
    path: 'chat/:id?',
    title: 'Talk it through',
    load: async () => (await conversations()).ChatScreen,
  },
  ChatHistory: {
    path: 'chats',
    title: 'Earlier conversations',
    load: async () => (await lists()).ChatHistoryScreen,
  },
  GuidedSessions: {
    path: 'sessions',
    title: 'Guided sessions',
    load: async () => (await lists()).GuidedSessionsScreen,
  },
  GuidedSession: {
    path: 'session/:templateId/:id?',
    title: 'Guided session',
    load: async () => (await conversations()).GuidedSessionScreen,
  },
};
