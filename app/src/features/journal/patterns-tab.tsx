import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { dayName } from '../../data/day-name';
import { useToday } from '../../data/locale';
import type { Saved } from '../../data/records/shelf';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Choice } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MoodChart } from './mood-chart';
import { findPatterns, moodInWords } from './patterns';

const LEAST_DAYS = 3;
const SPANS = [30, 90].map((value) => ({ value, label: `Last ${value} days` }));

interface Props {
  checkIns: Saved<'checkIn'>[];
  entries: Saved<'journalEntry'>[];
}

export function PatternsTab({ checkIns, entries }: Props): ReactNode {
  const [span, setSpan] = useState(30);
  const [inWords, setInWords] = useState(false);
  const { days, emotions, tags } = findPatterns(
    checkIns.map(({ data }) => data),
    entries.map(({ data }) => data),
    useToday(),
    span,
  );
  const noted = days.flatMap(({ day, mood }) => (mood ? [{ day, mood }] : []));

  return (
    <Stack gap={16}>
      <Choice chips labelHidden label="How far back" options={SPANS} value={span} onChange={setSpan} />
      {noted.length < LEAST_DAYS ? (
        <EmptyState
          icon={ChartSpline}
          title="Keep checking in to see patterns"
          text="Once you have said how three different days felt, they are drawn here. There is no need to do it every day."
        >
          <Button kind="main" label="Check in" to={{ screen: 'CheckIn' }} />
        </EmptyState>
      ) : (
        <Card>
          <Text variant="heading" level={2}>
            How the days have felt
          </Text>
          <MoodChart days={days} label={`Mood chart, with ${noted.length} of the last ${span} days marked`} />
          <Text variant="small" color="textSoft">
            Grief comes and goes, so this is not a score. Days with no mood are left blank.
          </Text>
          <Button
            kind="quiet"
            label={inWords ? 'Hide the list' : 'Read it as a list'}
            onPress={() => setInWords(!inWords)}
          />
          {inWords && (
            <Stack role="list" aria-label="Mood by day" gap={8}>
              {[...noted].reverse().map(({ day, mood }) => (
                <Pair key={day} name={dayName(day)} value={moodInWords(mood)} />
              ))}
            </Stack>
          )}
        </Card>
      )}
      <Frequent title="Feelings you named most" counts={emotions} />
      <Frequent title="Tags you used most" counts={tags} />
    </Stack>
  );
}

function Pair({ name, value, children }: { name: string; value: string; children?: ReactNode }): ReactNode {
  return (
    <Stack accessible role="listitem" gap={4}>
      <Inline gap={4} style={{ justifyContent: 'space-between', columnGap: 12 }}>
        <Text>{name}</Text>
        <Text variant="small" color="textSoft">
          {value}
        </Text>
      </Inline>
      {children}
    </Stack>
  );
}

function Frequent({ title, counts }: { title: string; counts: { tag: string; count: number }[] }): ReactNode {
  const { colors } = useTheme();
  const most = counts[0]?.count;
  if (!most) return null;
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Stack role="list" aria-label={title}>
        {counts.map(({ tag, count }) => (
          <Pair key={tag} name={tag} value={count === 1 ? 'Once' : `${count} times`}>
            <View
              style={{
                height: 6,
                width: `${(100 * count) / most}%`,
                borderRadius: 3,
                backgroundColor: colors.primary,
              }}
            />
          </Pair>
        ))}
      </Stack>
    </Card>
  );
}
