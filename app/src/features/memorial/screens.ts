import type { Screens } from '../../routes';
import { PartScreen } from './editor/part-screen';
import { MemorialScreen } from './memorial-screen';
import { VisitorsScreen } from './visitors-screen';

declare module '../../routes' {
  interface Routes {
    Memorial: { spaceId?: string } | undefined;
    MemorialPart: { spaceId: string; part: 'about' | 'photos' | 'stories' | 'service' };
    VisitorMemories: { spaceId: string };
  }
}

export const memorialScreens: Screens = {
  Memorial: { path: 'memorial/:spaceId?', title: 'Memorial page', component: MemorialScreen },
  MemorialPart: {
    path: 'memorial/:spaceId/edit/:part(about|photos|stories|service)',
    title: 'Edit the memorial page',
    component: PartScreen,
  },
  VisitorMemories: {
    path: 'memorial/:spaceId/visitors',
    title: 'Memories from visitors',
    component: VisitorsScreen,
  },
};
