import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Journal: undefined;
    JournalEntry: { id?: string; promptId?: string } | undefined;
  }
}

export const journalScreens: Screens = {};
