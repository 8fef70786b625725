import type { ReactNode } from 'react';
import type { Option } from './choice';
import { Inline } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, TARGET } from './tokens';

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline role="tablist" gap={4} style={{ backgroundColor: colors.sunken, borderRadius: 16, padding: 4 }}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            pressedStyle={{ backgroundColor: colors.canvas }}
            style={[
              {
                flexGrow: 1,
                maxWidth: '100%',
                minHeight: TARGET.least,
                alignItems: 'center',
                justifyContent: 'center',
              },
              {
                paddingHorizontal: 12,
                borderRadius: RADIUS.control,
                borderWidth: 1,
                borderColor: colors.sunken,
              },
              selected && { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Text variant="label" color={selected ? 'text' : 'textSoft'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
}
