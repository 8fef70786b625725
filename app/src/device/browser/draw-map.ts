import { Map, Marker, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import type { Theme } from '../../ui/theme';
import type { Pin, PinMapProps } from '../abilities/finder';

setWorkerUrl('/vendor/maplibre/maplibre-gl-worker.mjs');
document.head.append(
  Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: '/vendor/maplibre/maplibre-gl.css',
  }),
);

/** Pins overlap and repeat the list, so the keyboard and screen readers are left to use that. */
function pinElement({ number, name }: Pin, { colors, type }: Theme): HTMLElement {
  const element = Object.assign(document.createElement('div'), {
    textContent: String(number),
    title: name,
    ariaHidden: 'true',
  });
  element.style.cssText = `
    width: 36px; border-radius: 50%; text-align: center; cursor: pointer; font: 16px/36px ${type('label').fontFamily};
    color: ${colors.onPrimary}; background: ${colors.primary}; border: 2px solid ${colors.onPrimary}`;
  return element;
}

export function drawMap(
  container: HTMLElement,
  { styleUrl, bounds, pins, onPress, onFail }: PinMapProps,
  theme: Theme,
): Map {
  const map = new Map({
    container,
    style: styleUrl,
    bounds,
    fitBoundsOptions: { padding: { top: 40, bottom: 40, left: 40, right: 88 } },
    cooperativeGestures: true,
    dragRotate: false,
  });
  map.addControl(new NavigationControl({ showCompass: false }));
  map.on('error', onFail);
  for (const pin of [...pins].reverse()) {
    const element = pinElement(pin, theme);
    element.onclick = () => onPress(pin);
    new Marker({ element }).setLngLat([pin.lon, pin.lat]).addTo(map);
  }
  return map;
}
