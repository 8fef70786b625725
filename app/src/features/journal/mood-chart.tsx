import { formatDay } from '@grief/shared/dates';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { MOOD_OPTIONS } from '../../data/mood';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { DayMood } from './patterns';

const ROW = 40;
const HEIGHT = ROW * MOOD_OPTIONS.length;
const INSET = 6;

function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="small" color="textSoft">
      {children}
    </Text>
  );
}

/** A line joins only days that follow each other: nothing is drawn for a day that nothing was said about. */
export function MoodChart({ days, label }: { days: DayMood[]; label: string }): ReactNode {
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(240);
  const step = (width - 2 * INSET) / (days.length - 1);
  const y = (mood: number): number => HEIGHT - (mood - 0.5) * ROW;
  const points = days.flatMap(({ day, mood }, index) =>
    mood ? [{ day, x: INSET + index * step, y: y(mood), joined: Boolean(days[index - 1]?.mood) }] : [],
  );
  const stems = points.map(({ x, y }) => `M${x} ${y}V${HEIGHT}`).join('');
  const line = points.map(({ x, y, joined }) => `${joined ? 'L' : 'M'}${x} ${y}`).join('');
  const radius = Math.min(Math.max(step / 2, 2), 5);
  // With very large text the names of the moods would leave the chart no room, so two go above and below it.
  const beside = textScale <= 1.3;

  return (
    <View accessible role="img" aria-label={label} style={{ flexDirection: 'row', gap: 8 }}>
      {beside && (
        <View style={{ height: HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' }}>
          {MOOD_OPTIONS.map(({ value, label }) => (
            <Caption key={value}>{label}</Caption>
          ))}
        </View>
      )}
      <View
        style={{ flex: 1, gap: 4 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {!beside && <Caption>{MOOD_OPTIONS.at(-1)?.label}</Caption>}
        <Svg width="100%" height={HEIGHT}>
          <Path d={stems} stroke={colors.primarySoft} strokeWidth={Math.min(step * 0.8, 2 * radius)} />
          {MOOD_OPTIONS.map(({ value }) => (
            <Line key={value} x1={0} x2={width} y1={y(value)} y2={y(value)} stroke={colors.line} />
          ))}
          <Path d={line} fill="none" stroke={colors.primary} strokeWidth={radius / 2.5} />
          {points.map(({ day, x, y }) => (
            <Circle key={day} cx={x} cy={y} r={radius} fill={colors.primary} />
          ))}
        </Svg>
        {!beside && <Caption>{MOOD_OPTIONS[0]?.label}</Caption>}
        <Inline style={{ justifyContent: 'space-between' }}>
          <Caption>{days[0] && formatDay(days[0].day, { day: 'numeric', month: 'short' })}</Caption>
          <Caption>Today</Caption>
        </Inline>
      </View>
    </View>
  );
}
