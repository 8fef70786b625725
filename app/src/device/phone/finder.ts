import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import type { FinderAbilities } from '../abilities/finder';
import { APPLE_MAPS, GOOGLE_MAPS } from '../map-links';
import { PinMap } from './pin-map';

export const finderAbilities: FinderAbilities = {
  async locate() {
    const { granted } = await requestForegroundPermissionsAsync();
    // It also fails when location is switched off for the whole phone.
    const position = granted
      ? await getCurrentPositionAsync({ accuracy: Accuracy.Low }).catch(() => null)
      : null;
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
  PinMap,
  mapLinks: Platform.OS === 'ios' ? APPLE_MAPS : GOOGLE_MAPS,
};
