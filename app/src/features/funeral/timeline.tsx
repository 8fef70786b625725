import { formatDay } from '@grief/shared/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../data/locale';
import { useRegion } from '../../data/region';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import type { Planning } from './planning';
import { TaskRow } from './task-row';
import { Bead, TaskDot, TimelineDay, useCalendarType } from './timeline-day';
import { weeksAround, type Week } from './weeks';
import { fullDay, howSoon } from './words';

const WEEK_STARTS_ON_SUNDAY = ['US', 'CA', 'MX', 'BR', 'IL', 'IN', 'JP', 'PH', 'ZA'];

/** A week belongs to the month that has most of its days. */
function monthOf(week: Week | undefined): string | undefined {
  const middle = week?.days[3];
  return middle && formatDay(middle, { month: 'long', year: 'numeric' });
}

export function Timeline(planning: Planning): ReactNode {
  const { space, plan, tasks, mayEdit } = planning;
  const today = useToday();
  const [region] = useRegion();
  const [chosen, choose] = useState(today);
  const weekdayType = useCalendarType(16);
  const marked = [plan.date, ...tasks.map(({ due }) => due)].filter((day) => day !== null);
  const dueOn = (day: string | null): typeof tasks => tasks.filter(({ due }) => due === day);

  if (marked.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title="See the days ahead"
        text="Once the service or a task has a date, the days are drawn here, with what falls on each."
      >
        {mayEdit && (
          <Button
            kind="main"
            label="Set the date"
            to={{ screen: 'FuneralDetails', params: { spaceId: space.id } }}
          />
        )}
      </EmptyState>
    );
  }

  const weeks = weeksAround([today, ...marked], WEEK_STARTS_ON_SUNDAY.includes(region ?? '') ? 0 : 1);
  const undated = dueOn(null).length;
  return (
    <>
      <Card style={{ paddingHorizontal: 6, gap: 8 }}>
        <View role="radiogroup" aria-label="Days">
          {weeks.map((week, index) => (
            <Fragment key={week.days[0]}>
              {week.skipped > 0 && (
                <Text variant="small" color="textSoft" style={{ textAlign: 'center', paddingVertical: 12 }}>
                  · · · {week.skipped} weeks with nothing due · · ·
                </Text>
              )}
              {monthOf(week) !== monthOf(weeks[index - 1]) && (
                <Stack aria-hidden gap={4}>
                  <Text variant="name" style={{ paddingHorizontal: 14 }}>
                    {monthOf(week)}
                  </Text>
                  <View style={{ flexDirection: 'row' }}>
                    {week.days.map((day) => (
                      <Text
                        key={day}
                        color="textSoft"
                        allowFontScaling={false}
                        style={[weekdayType, { flex: 1 }]}
                      >
                        {formatDay(day, { weekday: 'narrow' })}
                      </Text>
                    ))}
                  </View>
                </Stack>
              )}
              <View style={{ flexDirection: 'row' }}>
                {week.days.map((day) => (
                  <TimelineDay
                    key={day}
                    day={day}
                    today={today}
                    serviceDay={plan.date}
                    tasks={dueOn(day)}
                    chosen={day === chosen}
                    onChoose={() => choose(day)}
                  />
                ))}
              </View>
            </Fragment>
          ))}
        </View>
        <Legend />
      </Card>

      <Section title={fullDay(chosen)} hint={howSoon(chosen, today)}>
        <Notice tone="memory" text={chosen === plan.date && 'The day of the service.'} />
        {dueOn(chosen).length > 0 ? (
          <Stack role="list" aria-label="Due on this day">
            {dueOn(chosen).map((task) => (
              <TaskRow key={task.id} {...planning} task={task} />
            ))}
          </Stack>
        ) : (
          <Text>Nothing is due. Choose a day with a dot to see its tasks.</Text>
        )}
        {undated > 0 && (
          <Text variant="small" color="textSoft">
            {undated === 1 ? 'One task has no date, so it is' : `${undated} tasks have no date, so they are`}{' '}
            only under Tasks.
          </Text>
        )}
      </Section>
    </>
  );
}

function Legend(): ReactNode {
  const marks = {
    Today: <Bead isToday size={18} />,
    Service: <Bead isService size={18} />,
    Due: <TaskDot done={false} />,
    Done: <TaskDot done />,
  };
  return (
    <Inline aria-hidden style={{ paddingHorizontal: 14, columnGap: 16, rowGap: 4 }}>
      {Object.entries(marks).map(([word, mark]) => (
        <Inline key={word} gap={4}>
          {mark}
          <Text variant="small" color="textSoft">
            {word}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
