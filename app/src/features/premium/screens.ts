import type { Screens } from '../../routes';
import { PaywallScreen } from './paywall-screen';

declare module '../../routes' {
  interface Routes {
    Paywall: { reason?: 'messages' | 'audio' | 'session' } | undefined;
  }
}

export const premiumScreens: Screens = {
  Paywall: { path: 'premium', title: 'Premium', component: PaywallScreen },
};
