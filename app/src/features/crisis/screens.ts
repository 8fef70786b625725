import type { Screens } from '../../routes';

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
    load: async () => (await import('./protocol-screen')).ProtocolScreen,
  },
};
