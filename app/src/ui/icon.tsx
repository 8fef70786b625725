import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { RADIUS, type Color, type Tone } from './tokens';

/** Import each from `lucide-react-native/icons/NAME`: the package's index would bundle all of them. */
export type Glyph = LucideIcon;

/** Always stands beside a word, so screen readers pass over it. */
export function Icon({
  glyph: Drawing,
  color = 'primary',
  size = 22,
}: {
  glyph: Glyph;
  color?: Color;
  size?: number;
}): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size * Math.min(textScale, 1.4)} strokeWidth={1.75} />
    </View>
  );
}

/** An icon on a softly tinted disc. */
export function IconBadge({
  glyph: Drawing,
  tone = 'primary',
  size = 44,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const disc = {
    width: size,
    height: size,
    borderRadius: RADIUS.round,
    backgroundColor: colors[`${tone}Soft`],
  };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Drawing color={colors[tone]} size={size * 0.52} strokeWidth={1.6} />
    </View>
  );
}
