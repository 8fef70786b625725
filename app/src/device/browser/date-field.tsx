import type { ReactNode } from 'react';
import { Labelled } from '../../ui/field';
import { useTheme } from '../../ui/theme';
import { RADIUS, TARGET } from '../../ui/tokens';
import type { DateFieldProps } from '../types';

export function DateField({
  mode = 'date',
  value,
  onChange,
  max = '9999-12-31',
  ...labels
}: DateFieldProps): ReactNode {
  const { colors, type } = useTheme();
  const { fontFamily, fontSize } = type('body');
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        aria-invalid={Boolean(labels.error)}
        value={value ?? ''}
        max={mode === 'date' ? max : undefined}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: TARGET.main,
          padding: '12px 16px',
          fontFamily,
          fontSize,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${labels.error ? colors.danger : colors.outline}`,
          borderRadius: RADIUS.control,
        }}
      />
    </Labelled>
  );
}
