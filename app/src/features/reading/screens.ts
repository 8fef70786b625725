import type { Screens } from '../../routes';
import { ArticleScreen } from './article-screen';
import { GuidesScreen, ThoughtsScreen } from './list-screens';

declare module '../../routes' {
  interface Routes {
    Thoughts: undefined;
    Guides: undefined;
    Article: { id: string };
  }
}

export const readingScreens: Screens = {
  Thoughts: { path: 'thoughts', title: 'Grief thoughts', component: ThoughtsScreen },
  Guides: { path: 'guides', title: 'Guides', component: GuidesScreen },
  Article: { path: 'read/:id', title: 'Reading', component: ArticleScreen },
};
