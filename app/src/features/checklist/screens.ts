import type { Screens } from '../../routes';
import { ChecklistScreen } from './checklist-screen';

declare module '../../routes' {
  interface Routes {
    Checklist: { personId?: string } | undefined;
  }
}

export const checklistScreens: Screens = {
  Checklist: { path: 'what-now', title: 'What do I do now?', component: ChecklistScreen },
};
