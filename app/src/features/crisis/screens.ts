import type { Screens } from '../../routes';
import { ProtocolScreen } from './protocol-screen';

declare module '../../routes' {
  interface Routes {
    CrisisProtocol: undefined;
  }
}

export const crisisScreens: Screens = {
  CrisisProtocol: {
    path: 'crisis-protocol',
    title: 'How we respond to a crisis',
    phase: 'always',
    component: ProtocolScreen,
  },
};
