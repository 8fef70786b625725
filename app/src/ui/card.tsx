import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Tappable, type Action } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, type Tone, type TypeStyle } from './tokens';

export function useCardStyle(tone?: Tone): ViewStyle {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Soft`] : colors.surface;
  return {
    backgroundColor,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: tone ? backgroundColor : colors.line,
  };
}

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }): ReactNode {
  return <View {...props} style={[useCardStyle(tone), { padding: 20, gap: 12 }, style]} />;
}

interface RowProps extends Action {
  title: string;
  titleVariant?: TypeStyle;
  /** Small words above the title. */
  eyebrow?: string;
  hint?: string;
  /** An icon badge or a portrait. Left out when text is very large, to give the words the room. */
  leading?: ReactNode;
  tone?: Tone;
  children?: ReactNode;
}

/** A card that opens something. */
export function Row({
  title,
  titleVariant = 'label',
  eyebrow,
  hint,
  leading,
  tone,
  children,
  ...action
}: RowProps): ReactNode {
  const roomy = useTheme().textScale < 1.5;
  return (
    <Tappable
      {...action}
      style={[
        useCardStyle(tone),
        { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16, paddingLeft: leading ? 16 : 20 },
      ]}
    >
      {roomy && leading}
      <View style={{ flex: 1, gap: 2 }}>
        {eyebrow ? (
          <Text variant="small" color="textSoft">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant={titleVariant}>{title}</Text>
        {hint ? (
          <Text variant="small" color="textSoft">
            {hint}
          </Text>
        ) : null}
        {children}
      </View>
      {roomy && <Icon glyph={ChevronRight} color="textSoft" />}
    </Tappable>
  );
}
