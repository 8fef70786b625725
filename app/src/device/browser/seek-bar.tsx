import type { ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import { TARGET } from '../../ui/tokens';
import type { SeekBarProps } from '../abilities/audio';

export function SeekBar({ label, spokenValue, value, max, onSeek }: SeekBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      value={value}
      max={max}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      style={{ accentColor: colors.primary, height: TARGET.least, margin: 0, cursor: 'pointer' }}
    />
  );
}
