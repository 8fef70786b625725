import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';
import { NumberBadge } from '../../ui/number-badge';
import type { PinMapProps } from '../abilities/finder';

const PADDING = { top: 40, right: 40, bottom: 40, left: 40 };

export function PinMap({ styleUrl, bounds, pins, onPress, onFail }: PinMapProps): ReactNode {
  return (
    <Map
      style={{ flex: 1 }}
      mapStyle={styleUrl}
      androidView="texture"
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onFail}
    >
      <Camera initialViewState={{ bounds, padding: PADDING }} />
      {pins.map((pin) => (
        <Marker key={pin.number} lngLat={[pin.lon, pin.lat]} onPress={() => onPress(pin)}>
          <NumberBadge number={pin.number} filled />
        </Marker>
      ))}
    </Map>
  );
}
