import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from './theme';
import type { Color, TypeStyle } from './tokens';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: Color;
  /** Makes this a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', level, style, ...props }: Props): ReactNode {
  const { colors, type } = useTheme();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      {...heading}
      {...props}
      style={[type(variant), { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' }, style]}
    />
  );
}
