import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    People: undefined;
    /** Without an id, adds someone. */
    Person: { id?: string } | undefined;
  }
}

export const peopleScreens: Screens = {
  People: {
    path: 'people',
    title: 'People you remember',
    load: async () => (await import('./people-screen')).PeopleScreen,
  },
  Person: {
    path: 'person/:id?',
    title: 'Their details',
    load: async () => (await import('./person-screen')).PersonScreen,
  },
};
