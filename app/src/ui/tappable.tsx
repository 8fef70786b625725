import { useLinkProps } from '@react-navigation/native';
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import type { Destination } from '../routes';
import { useTheme } from './theme';

/** What a control does: go to a screen, as a real link in a browser, or run something. */
export interface Action {
  to?: Destination;
  onPress?: () => unknown;
}

interface Props extends Action, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  ref?: Ref<View>;
}

const TOGGLES: unknown[] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control. */
export function Tappable({ to, onPress, style, pressedStyle, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const styleFor: PressableProps['style'] = ({ pressed }) => [
    style,
    pressed && (pressedStyle ?? { backgroundColor: colors.sunken }),
  ];
  if (to) return <Link {...props} to={to} style={styleFor} />;

  // react-native-web answers the space bar only on buttons.
  const keys = TOGGLES.includes(props.role) && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return <Pressable role="button" {...props} {...keys} onPress={() => onPress?.()} style={styleFor} />;
}

function Link({ to, ...props }: PressableProps & { to: Destination }): ReactNode {
  return <Pressable {...props} {...useLinkProps(to)} />;
}
