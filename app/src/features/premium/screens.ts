import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Paywall: { reason?: 'messages' | 'audio' | 'session' } | undefined;
  }
}

export const premiumScreens: Screens = {
  Paywall: {
    path: 'premium',
    title: 'Premium',
    load: async () => (await import('./paywall-screen')).PaywallScreen,
  },
};
