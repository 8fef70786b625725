import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={{ padding: 48 }} />
  );
}

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(done, 0), 1) * 100);
  return (
    <Stack gap={8}>
      <Text variant="small" color="textSoft">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ borderRadius: RADIUS.round, backgroundColor: colors.line, overflow: 'hidden' }}
      >
        <View
          style={{
            height: 8,
            width: `${percent}%`,
            borderRadius: RADIUS.round,
            backgroundColor: colors.primary,
          }}
        />
      </View>
    </Stack>
  );
}
