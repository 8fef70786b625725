import type { Screens } from '../../routes';
import { PeopleScreen } from './people-screen';
import { PersonScreen } from './person-screen';

declare module '../../routes' {
  interface Routes {
    People: undefined;
    /** Without an id, adds someone. */
    Person: { id?: string } | undefined;
  }
}

export const peopleScreens: Screens = {
  People: { path: 'people', title: 'People you remember', component: PeopleScreen },
  Person: { path: 'person/:id?', title: 'Their details', component: PersonScreen },
};
