import type { Screens } from '../../routes';
import { CategoryScreen } from './category-screen';
import { ReflectScreen } from './reflect-screen';

declare module '../../routes' {
  interface Routes {
    Reflect: undefined;
    ReflectCategory: { category: string };
  }
}

export const reflectScreens: Screens = {
  Reflect: { path: 'reflect', title: 'Reflect', component: ReflectScreen },
  ReflectCategory: { path: 'reflect/:category', title: 'Reflect', component: CategoryScreen },
};
