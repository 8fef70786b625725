import type { PremiumStatus, StoreName } from '@grief/shared/contract/premium';
import { useServerData, type ServerData } from './use-server-data';

export const STORES: Record<StoreName, { name: string; subscriptionsUrl: string; termsUrl: string }> = {
  apple: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  google: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
};

/** The subscription behind `profile.premium`, which is all that most screens need. */
export function usePremiumStatus(): ServerData<PremiumStatus> {
  return useServerData('premium', (api) => api.premium.status());
}
