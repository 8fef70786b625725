import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Journal: { tab?: 'entries' | 'check-ins' | 'patterns' } | undefined;
    /** Without an id, begins an entry, in answer to the prompt if there is one. */
    JournalEntry: { id?: string; promptId?: string } | undefined;
  }
}

export const journalScreens: Screens = {
  Journal: {
    path: 'journal',
    title: 'Journal',
    load: async () => (await import('./journal-screen')).JournalScreen,
  },
  JournalEntry: {
    path: 'journal/entry/:id?',
    title: 'Journal entry',
    load: async () => (await import('./entry-screen')).EntryScreen,
  },
};
