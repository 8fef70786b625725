import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Memorial: { spaceId?: string } | undefined;
    MemorialPart: { spaceId: string; part: 'about' | 'photos' | 'stories' | 'service' };
    VisitorMemories: { spaceId: string };
  }
}

export const memorialScreens: Screens = {
  Memorial: {
    path: 'memorial/:spaceId?',
    title: 'Memorial page',
    load: async () => (await import('./memorial-screen')).MemorialScreen,
  },
  MemorialPart: {
    path: 'memorial/:spaceId/edit/:part(about|photos|stories|service)',
    title: 'Edit the memorial page',
    load: async () => (await import('./editor/part-screen')).PartScreen,
  },
  VisitorMemories: {
    path: 'memorial/:spaceId/visitors',
    title: 'Memories from visitors',
    load: async () => (await import('./visitors-screen')).VisitorsScreen,
  },
};
