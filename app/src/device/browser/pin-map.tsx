import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import type { PinMapProps } from '../abilities/finder';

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

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
