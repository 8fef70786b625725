import type { Screens } from '../../routes';
import { EntryScreen } from './entry-screen';
import { JournalScreen } from './journal-screen';

declare module '../../routes' {
  interface Routes {
    Journal: { tab?: 'entries' | 'check-ins' | 'patterns' } | undefined;
    /** Without an id, begins an entry, in answer to the prompt if there is one. */
    JournalEntry: { id?: string; promptId?: string } | undefined;
  }
}

export const journalScreens: Screens = {
  Journal: { path: 'journal', title: 'Journal', component: JournalScreen },
  JournalEntry: { path: 'journal/entry/:id?', title: 'Journal entry', component: EntryScreen },
};
