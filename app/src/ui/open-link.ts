import { Linking } from 'react-native';

/** Opens another app or site. A tablet may have nothing to dial with, which is why buttons spell numbers out. */
export function openLink(address: string): void {
  Linking.openURL(address).catch(() => undefined);
}
