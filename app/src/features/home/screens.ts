import type { Screens } from '../../routes';
import { HomeScreen } from './home-screen';

export const homeScreens: Screens = {
  Home: { path: '', title: 'Home', component: HomeScreen },
};
