import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';
import type { SeekBarProps } from '../abilities/audio';

export function SeekBar({ label, spokenValue, value, max, onSeek }: SeekBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      value={value}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onSeek}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={{ height: TARGET.least }}
    />
  );
}
