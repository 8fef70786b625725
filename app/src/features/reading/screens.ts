import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Thoughts: undefined;
    Guides: undefined;
    Article: { id: string };
  }
}

// The reading screen comes with each list, so that whatever is listed opens even if the connection drops.
export const readingScreens: Screens = {
  Thoughts: {
    path: 'thoughts',
    title: 'Grief thoughts',
    async load() {
      const [{ ThoughtsScreen }] = await Promise.all([import('./list-screens'), import('./article-screen')]);
      return ThoughtsScreen;
    },
  },
  Guides: {
    path: 'guides',
    title: 'Guides',
    async load() {
      const [{ GuidesScreen }] = await Promise.all([import('./list-screens'), import('./article-screen')]);
      return GuidesScreen;
    },
  },
  Article: {
    path: 'read/:id',
    title: 'Reading',
    load: async () => (await import('./article-screen')).ArticleScreen,
  },
};
