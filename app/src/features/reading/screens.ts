import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Thoughts: undefined;
    Guides: undefined;
    Article: { id: string };
  }
}

/** The reading screen comes with the lists, so that whatever is listed opens even if the connection drops. */
async function loadLists(): Promise<typeof import('./list-screens')> {
  const [lists] = await Promise.all([import('./list-screens'), import('./article-screen')]);
  return lists;
}

export const readingScreens: Screens = {
  Thoughts: {
    path: 'thoughts',
    title: 'Grief thoughts',
    load: async () => (await loadLists()).ThoughtsScreen,
  },
  Guides: { path: 'guides', title: 'Guides', load: async () => (await loadLists()).GuidesScreen },
  Article: {
    path: 'read/:id',
    title: 'Reading',
    load: async () => (await import('./article-screen')).ArticleScreen,
  },
};
