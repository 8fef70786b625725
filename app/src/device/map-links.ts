import type { FinderAbilities } from './abilities/finder';

export const APPLE_MAPS: FinderAbilities['mapLinks'] = {
  directions: ({ lat, lon }) => `https://maps.apple.com/?daddr=${lat},${lon}`,
  search: (words) => `https://maps.apple.com/?q=${encodeURIComponent(words)}`,
};

export const GOOGLE_MAPS: FinderAbilities['mapLinks'] = {
  directions: ({ lat, lon }) => `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`,
  search: (words) => `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(words)}`,
};
