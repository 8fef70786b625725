import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    MemoryBoard: { spaceId?: string } | undefined;
    NewMemory: { spaceId: string };
    Memory: { spaceId: string; id: string };
  }
}

export const memoriesScreens: Screens = {
  MemoryBoard: {
    path: 'memories/:spaceId?',
    title: 'Memory board',
    load: async () => (await import('./board-screen')).BoardScreen,
  },
  NewMemory: {
    path: 'memories/:spaceId/new',
    title: 'Add a memory',
    load: async () => (await import('./new-memory-screen')).NewMemoryScreen,
  },
  Memory: {
    path: 'memories/:spaceId/:id',
    title: 'A memory',
    load: async () => (await import('./memory-screen')).MemoryScreen,
  },
};
