import { Children, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { COLUMN, PAGE_MARGIN, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
}

/** Children one under another. */
export function Stack({ gap = 12, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap }, style]} />;
}

/** Children side by side, wrapping when they run out of room. */
export function Inline({ gap = 12, style, ...props }: Props): ReactNode {
  return (
    <View {...props} style={[{ gap, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }, style]} />
  );
}

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack style={{ marginTop: 8 }}>
      <Stack gap={4}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {hint ? <Text color="textSoft">{hint}</Text> : null}
      </Stack>
      {children}
    </Stack>
  );
}

interface GridProps {
  /** The narrowest that a cell may be at the usual text size. */
  least: number;
  /** The numbers of columns allowed, most first. One column is always allowed. */
  columns: number[];
  children: ReactNode;
}

/** Cells of equal width, in as many columns as fit. */
export function Grid({ least, columns, children }: GridProps): ReactNode {
  const { textScale } = useTheme();
  const page = Math.min(useWindowDimensions().width - 2 * PAGE_MARGIN, COLUMN.wide);
  const [measured, setMeasured] = useState<number>();
  const width = measured ?? page + 12;
  const count = columns.find((each) => each * (least * textScale + 12) <= width) ?? 1;
  return (
    <View
      // A screen that is covered by another measures as nothing.
      onLayout={({ nativeEvent }) => setMeasured((last) => nativeEvent.layout.width || last)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -6 }}
    >
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${100 / count}%`, padding: 6 }}>{child}</View>,
      )}
    </View>
  );
}
