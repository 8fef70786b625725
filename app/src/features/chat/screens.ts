import type { Screens } from '../../routes';
import { ChatHistoryScreen } from './chat-history-screen';
import { ChatScreen } from './chat-screen';
import { GuidedSessionScreen } from './guided-session-screen';
import { GuidedSessionsScreen } from './guided-sessions-screen';

declare module '../../routes' {
  interface Routes {
    /** Without an id, a new conversation that is ready to type in. */
    Chats: { id?: string } | undefined;
    ChatHistory: undefined;
    GuidedSessions: undefined;
    GuidedSession: { templateId: string; id?: string };
  }
}

export const chatScreens: Screens = {
  Chats: { path: 'chat/:id?', title: 'Talk it through', component: ChatScreen },
  ChatHistory: { path: 'chats', title: 'Earlier conversations', component: ChatHistoryScreen },
  GuidedSessions: { path: 'sessions', title: 'Guided sessions', component: GuidedSessionsScreen },
  GuidedSession: {
    path: 'session/:templateId/:id?',
    title: 'Guided session',
    component: GuidedSessionScreen,
  },
};
