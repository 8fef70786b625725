import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

interface Props {
  /** Without words, nothing shows. */
  text: string | null | undefined | false;
  tone?: Tone;
  icon?: Glyph;
  /** A button, where there is something to do about it. */
  children?: ReactNode;
}

/** A message that stays on the screen. With the `danger` tone it is an error, and is read out at once. */
export function Notice({ text, tone, icon, children }: Props): ReactNode {
  const { colors } = useTheme();
  if (!text) return null;
  const backgroundColor = colors[tone ? (`${tone}Soft` as const) : 'sunken'];
  return (
    <Stack
      gap={8}
      style={{ backgroundColor, borderRadius: RADIUS.control, paddingHorizontal: 16, paddingVertical: 12 }}
    >
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={{ flexDirection: 'row', gap: 12 }}
      >
        {icon && <Icon glyph={icon} color={tone ?? 'textSoft'} />}
        <Text variant="small" color={tone === 'danger' ? 'danger' : 'text'}>
          {text}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

/** A short fact about a thing, such as a mood, a role or "Premium". */
export function Tag({ text, tone, icon }: Omit<Props, 'children'>): ReactNode {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 4, maxWidth: '100%' },
        { paddingHorizontal: 12, paddingVertical: 2, borderRadius: 14 },
        { backgroundColor: colors[tone ? (`${tone}Soft` as const) : 'sunken'] },
      ]}
    >
      {icon && <Icon glyph={icon} size={16} color={tone ?? 'textSoft'} />}
      <Text variant="small" color={tone ?? 'textSoft'}>
        {text}
      </Text>
    </View>
  );
}
