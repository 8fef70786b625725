import type { Screens } from '../../routes';
import { CostScreen } from './cost-screen';
import { DetailsScreen } from './details-screen';
import { FuneralScreen } from './funeral-screen';
import { NotesScreen } from './notes-screen';
import { TaskScreen } from './task-screen';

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
  Funeral: { path: 'funeral/:spaceId?', title: 'Funeral plan', component: FuneralScreen },
  FuneralDetails: { path: 'funeral/:spaceId/details', title: 'Funeral details', component: DetailsScreen },
  FuneralNotes: { path: 'funeral/:spaceId/notes', title: 'Funeral notes', component: NotesScreen },
  FuneralTask: { path: 'funeral/:spaceId/task/:id?', title: 'Task', component: TaskScreen },
  FuneralCost: { path: 'funeral/:spaceId/cost/:id?', title: 'Cost', component: CostScreen },
};
