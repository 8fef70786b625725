import type { Screens } from '../../routes';
import { BoardScreen } from './board-screen';
import { MemoryScreen } from './memory-screen';
import { NewMemoryScreen } from './new-memory-screen';

declare module '../../routes' {
  interface Routes {
    MemoryBoard: { spaceId?: string } | undefined;
    NewMemory: { spaceId: string };
    Memory: { spaceId: string; id: string };
  }
}

export const memoriesScreens: Screens = {
  MemoryBoard: { path: 'memories/:spaceId?', title: 'Memory board', component: BoardScreen },
  NewMemory: { path: 'memories/:spaceId/new', title: 'Add a memory', component: NewMemoryScreen },
  Memory: { path: 'memories/:spaceId/:id', title: 'A memory', component: MemoryScreen },
};
