import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const LAYERS = [0, 1, 2, 3, 4];

/** Slow waves, which fall differently for each session. `place` is the session's place in the library. */
export function Cover({ place, style }: { place: number; style: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  const tone = place % 3 === 2 ? 'memory' : 'primary';
  function wave(layer: number): string {
    const y = (along: number): number =>
      26 + layer * 15 + 11 * Math.sin(place * 2.1 + layer * 0.9 + along * 1.7);
    return `M0 ${y(0)} C35 ${y(1) - 6} 60 ${y(2) + 6} 100 ${y(3)} V100 H0 Z`;
  }
  return (
    <View aria-hidden style={[{ overflow: 'hidden', backgroundColor: colors[`${tone}Soft`] }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {LAYERS.map((layer) => (
          <Path key={layer} d={wave(layer)} fill={colors[tone]} opacity={0.16} />
        ))}
      </Svg>
    </View>
  );
}
