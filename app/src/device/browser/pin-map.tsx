import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';
import type { PinMapProps } from '../abilities/finder';

// The frame would cut off a focus ring drawn outside the map.
const MAP_CSS = `
  .maplibregl-canvas:focus-visible { outline-offset: -8px; }
  .maplibregl-map .maplibregl-ctrl-group button { width: ${TARGET.least}px; height: ${TARGET.least}px; }
`;

export function PinMap(props: PinMapProps): ReactNode {
  const theme = useTheme();
  const container = useRef<HTMLDivElement>(null);

  const draw = useEffectEvent(() =>
    import('./draw-map')
      .then(({ drawMap }) => container.current && drawMap(container.current, props, theme))
      // The library could not be fetched, or the browser has no WebGL.
      .catch(() => void props.onFail()),
  );
  useEffect(() => {
    const drawing = draw();
    return () => void drawing.then((map) => map?.remove());
  }, []);

  return (
    <>
      <style>{MAP_CSS}</style>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
    </>
  );
}
