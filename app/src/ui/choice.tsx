import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Labelled, type Labels } from './field';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, TARGET } from './tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** For people's names. */
  serif?: boolean;
}

/** Options from a table of labels, in its order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}

interface OptionProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  chip?: boolean;
  /** Inside a frame that something else draws. */
  bare?: boolean;
  /** The photo or words being chosen, under the label and inside the frame. */
  preview?: ReactNode;
  onPress: () => void;
}

function useFrame(checked: boolean): ViewStyle {
  const { colors } = useTheme();
  return {
    borderWidth: 1,
    borderColor: checked ? colors.primary : colors.outline,
    backgroundColor: checked ? colors.primarySoft : colors.surface,
  };
}

function OptionButton({
  bare,
  role,
  label,
  hint,
  serif,
  checked,
  chip,
  preview,
  onPress,
}: OptionProps): ReactNode {
  const { colors } = useTheme();
  const edge = useFrame(checked);
  const box = { width: 28, height: 28, borderRadius: role === 'radio' ? RADIUS.round : 8 };
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[
        edge,
        { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16, maxWidth: '100%' },
        Boolean(preview) && { flexWrap: 'wrap', paddingBottom: 16 },
        bare && { borderWidth: 0, flexGrow: 1, flexBasis: 200 },
        chip
          ? { minHeight: TARGET.least, borderRadius: 24, gap: 4, paddingVertical: 8 }
          : { minHeight: TARGET.main, borderRadius: RADIUS.control, gap: 12, paddingVertical: 12 },
      ]}
    >
      {chip ? (
        checked && <Icon glyph={Check} size={18} />
      ) : (
        <View
          style={[
            edge,
            box,
            { alignItems: 'center', justifyContent: 'center' },
            checked && { backgroundColor: colors.primary },
          ]}
        >
          {checked && <Icon glyph={Check} size={18} color="onPrimary" />}
        </View>
      )}
      <View style={preview ? { flex: 1 } : { flexShrink: 1 }}>
        <Text variant={serif ? 'excerpt' : 'body'}>{label}</Text>
        {hint ? (
          <Text variant="small" color="textSoft">
            {hint}
          </Text>
        ) : null}
      </View>
      {preview ? <View style={{ width: '100%' }}>{preview}</View> : null}
    </Tappable>
  );
}

interface GroupProps<Value> extends Labels {
  options: Option<Value>[];
  /** Short options side by side, in place of a list. */
  chips?: boolean;
  /** Where the screen's title already asks the question. */
  labelHidden?: boolean;
  /**
   * Choosing changes someone's access, replaces other answers or moves on. The arrow keys, which otherwise choose each
   * option that they pass, then only move, and Space or Enter chooses.
   */
  weighty?: boolean;
}

interface Selection<Value> {
  role: OptionProps['role'];
  chosen: readonly unknown[];
  onPress: (value: Value) => void;
}

function Group<Value>({
  options,
  chips,
  labelHidden,
  weighty,
  role,
  chosen,
  onPress,
  ...labels
}: GroupProps<Value> & Selection<Value>): ReactNode {
  const Layout = chips ? Inline : Stack;
  const mark = weighty && { dataSet: { weighty } };
  return (
    <Labelled {...labels} label={labelHidden ? undefined : labels.label}>
      <Layout role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={labels.label} {...mark}>
        {options.map(({ value, ...option }) => (
          <OptionButton
            key={String(value)}
            {...option}
            role={role}
            chip={chips}
            checked={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Layout>
    </Labelled>
  );
}

/** Choose one. */
export function Choice<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }): ReactNode {
  return <Group {...group} role="radio" chosen={[value]} onPress={onChange} />;
}

/** Choose any number. */
export function MultiChoice<Value>({
  value,
  onChange,
  ...group
}: GroupProps<Value> & { value: Value[]; onChange: (value: Value[]) => void }): ReactNode {
  const toggle = (one: Value): void =>
    onChange(value.includes(one) ? value.filter((each) => each !== one) : [...value, one]);
  return <Group {...group} role="checkbox" chosen={value} onPress={toggle} />;
}

interface CheckboxProps extends Option<boolean>, Pick<OptionProps, 'preview'> {
  onChange: (value: boolean) => void;
  /** Buttons that share its frame. */
  children?: ReactNode;
}

export function Checkbox({ value, onChange, children, ...option }: CheckboxProps): ReactNode {
  const frame = useFrame(value);
  const tick = (
    <OptionButton
      {...option}
      role="checkbox"
      bare={Boolean(children)}
      checked={value}
      onPress={() => onChange(!value)}
    />
  );
  if (!children) return tick;
  return (
    <Inline gap={0} style={[frame, { borderRadius: RADIUS.control, justifyContent: 'flex-end' }]}>
      {tick}
      <View style={{ paddingRight: 16 }}>{children}</View>
    </Inline>
  );
}
