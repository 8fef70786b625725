import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Reflect: undefined;
    ReflectCategory: { category: string };
  }
}

const code = (): Promise<typeof import('./reflect-screen')> => import('./reflect-screen');

export const reflectScreens: Screens = {
  Reflect: { path: 'reflect', title: 'Reflect', load: async () => (await code()).ReflectScreen },
  ReflectCategory: {
    path: 'reflect/:category',
    title: 'Reflect',
    load: async () => (await code()).CategoryScreen,
  },
};
