import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { LAMP } from './lamp-paths';

/** A lamp left on, beside a book and a cup. */
export function Lamp({ size }: { size: number }): ReactNode {
  const { colors, scheme } = useTheme();
  const lit = scheme === 'dark' ? colors.memory : colors.surface;
  const ink = {
    stroke: colors.primary,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.86} viewBox="0 0 240 206" fill="none">
        <Path d="M33.300 200a118 118 0 1 1 173.400 0z" fill={colors.memorySoft} opacity={0.55} />
        <Circle cx={120} cy={100} r={76} fill={colors.memorySoft} />
        <Path d={LAMP.bulb} fill={colors.memory} opacity={0.45} />
        <Path d={LAMP.shade} fill={lit} {...ink} />
        <Path d={LAMP.stemAndCord} {...ink} />
        <Circle cx={146} cy={129} r={3} fill={colors.primary} />
        <Path d={LAMP.base} fill={colors.primarySoft} {...ink} />
        <Rect x={36} y={188} width={48} height={12} rx={3} fill={colors.surface} {...ink} />
        <Rect x={43} y={178} width={37} height={10} rx={3} fill={colors.primarySoft} {...ink} />
        <Path d="M164 176h26v14a10 10 0 0 1-10 10h-6a10 10 0 0 1-10-10z" fill={colors.surface} {...ink} />
        <Path d="M190 180h3a6 6 0 0 1 0 12h-3M14 200h212" {...ink} />
      </Svg>
    </View>
  );
}
