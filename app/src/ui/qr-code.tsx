import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PALETTES, RADIUS } from './tokens';

const QUIET_ZONE = 4;

interface QrDrawing {
  /** The side of its square, with the empty margin that cameras need. */
  size: number;
  /** An SVG path of the dark modules. */
  path: string;
}

export async function qrDrawing(text: string): Promise<QrDrawing> {
  const { size, data } = (await import('qrcode')).create(text).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${QUIET_ZONE + (index % size)} ${QUIET_ZONE + Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { size: size + 2 * QUIET_ZONE, path: squares.join('') };
}

/** Dark on light in both themes, because some cameras cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const [drawing, setDrawing] = useState<QrDrawing | null>();
  useEffect(() => void qrDrawing(text).then(setDrawing, () => setDrawing(null)), [text]);
  if (drawing === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: 208,
        height: 208,
        borderRadius: RADIUS.control,
        backgroundColor: PALETTES.light.surface,
      }}
    >
      {drawing && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.size} ${drawing.size}`}>
          <Path d={drawing.path} fill={PALETTES.light.text} />
        </Svg>
      )}
    </View>
  );
}
