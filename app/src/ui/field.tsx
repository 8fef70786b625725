import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, TARGET } from './tokens';

const BORDERS = 2;

export interface Labels {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: Partial<Labels> & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={8}>
      {label ? <Text variant="label">{label}</Text> : null}
      {hint ? (
        <Text variant="small" color="textSoft" style={{ marginTop: -4 }}>
          {hint}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" color="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface FieldProps extends Labels, TextInputProps {
  /** For names and the user's own writing. */
  serif?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, serif, style, ...input }: FieldProps): ReactNode {
  const { colors, type, scheme } = useTheme();
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSoft}
        // It only grows: a browser reports the box's own height as its content's, so following that down never settles.
        onContentSizeChange={({ nativeEvent: { contentSize } }) =>
          setContentHeight((height) => Math.max(height, contentSize.height + BORDERS))
        }
        {...input}
        style={[
          type(serif ? 'excerpt' : 'body'),
          { color: colors.text, backgroundColor: colors.surface, paddingHorizontal: 16, paddingVertical: 12 },
          {
            borderWidth: 1,
            borderColor: error ? colors.danger : colors.outline,
            borderRadius: RADIUS.control,
          },
          { width: '100%', minHeight: TARGET.main },
          input.multiline && {
            minHeight: Math.min(Math.max(132, contentHeight), 320),
            textAlignVertical: 'top',
          },
          style,
        ]}
      />
    </Labelled>
  );
}
