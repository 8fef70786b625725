import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, type View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Tappable, type Action } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, TARGET, type Color } from './tokens';

type Kind = 'main' | 'outline' | 'quiet' | 'danger' | 'quietDanger' | 'help' | 'helpOutline';

const LOOKS: Record<Kind, { ink: Color; fill?: Color; edge?: Color }> = {
  main: { ink: 'onPrimary', fill: 'primary', edge: 'primary' },
  outline: { ink: 'primary', edge: 'outline' },
  quiet: { ink: 'primary' },
  danger: { ink: 'danger', edge: 'danger' },
  quietDanger: { ink: 'danger' },
  help: { ink: 'onHelp', fill: 'help', edge: 'help' },
  helpOutline: { ink: 'help', edge: 'help' },
};

interface Props extends Action {
  label: string;
  /** A fuller name for screen readers, where the label alone does not say which thing it acts on. */
  spokenLabel?: string;
  /** A screen has one `main` button. */
  kind?: Kind;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewStyle;
  ref?: Ref<View>;
}

export function Button({
  label,
  spokenLabel,
  kind = 'outline',
  icon,
  busy,
  disabled,
  style,
  to,
  onPress,
  ref,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, edge } = LOOKS[kind];
  // A button without an edge lines its words up with the text around it.
  const shape: ViewStyle = edge
    ? { borderWidth: 1, borderColor: colors[edge], paddingHorizontal: 20 }
    : { alignSelf: 'flex-start' };
  return (
    <Tappable
      ref={ref}
      to={to}
      // Disabling a busy button would drop the keyboard's focus.
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-label={spokenLabel}
      aria-busy={busy}
      pressedStyle={fill && { opacity: 0.85 }}
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 8 },
        { minHeight: fill ? TARGET.main : TARGET.least, minWidth: TARGET.least, maxWidth: '100%' },
        { borderRadius: RADIUS.control, backgroundColor: fill && colors[fill], opacity: disabled ? 0.5 : 1 },
        shape,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}
