import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

/** A thing's place in a list. */
export function NumberBadge({ number, filled }: { number: number; filled?: boolean }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = filled ? colors.primary : colors.primarySoft;
  return (
    <View
      aria-hidden
      style={{
        minWidth: 40,
        minHeight: 40,
        borderRadius: RADIUS.round,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant="label" color={filled ? 'onPrimary' : 'primary'}>
        {number}
      </Text>
    </View>
  );
}
