import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Funeral: { spaceId?: string } | undefined;
    FuneralDetails: { spaceId: string };
    FuneralNotes: { spaceId: string };
    /** Without an id, these add one. */
    FuneralTask: { spaceId: string; id?: string };
    FuneralCost: { spaceId: string; id?: string };
  }
}

export const funeralScreens: Screens = {
  Funeral: {
    path: 'funeral/:spaceId?',
    title: 'Funeral plan',
    load: async () => (await import('./funeral-screens')).FuneralScreen,
  },
  FuneralDetails: {
    path: 'funeral/:spaceId/details',
    title: 'Funeral details',
    load: async () => (await import('./funeral-screens')).DetailsScreen,
  },
  FuneralNotes: {
    path: 'funeral/:spaceId/notes',
    title: 'Funeral notes',
    load: async () => (await import('./funeral-screens')).NotesScreen,
  },
  FuneralTask: {
    path: 'funeral/:spaceId/task/:id?',
    title: 'Task',
    load: async () => (await import('./funeral-screens')).TaskScreen,
  },
  FuneralCost: {
    path: 'funeral/:spaceId/cost/:id?',
    title: 'Cost',
    load: async () => (await import('./funeral-screens')).CostScreen,
  },
};
