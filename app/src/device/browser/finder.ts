import type { FinderAbilities } from '../abilities/finder';
import { APPLE_MAPS, GOOGLE_MAPS } from '../map-links';
import { PinMap } from './pin-map';

export const finderAbilities: FinderAbilities = {
  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        { timeout: 15_000, maximumAge: 300_000 },
      ),
    ),
  PinMap,
  mapLinks: /iPhone|iPad/.test(navigator.userAgent) ? APPLE_MAPS : GOOGLE_MAPS,
};
