import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Checklist: { personId?: string } | undefined;
  }
}

export const checklistScreens: Screens = {
  Checklist: {
    path: 'what-now',
    title: 'What do I do now?',
    load: async () => (await import('./checklist-screen')).ChecklistScreen,
  },
};
