import type { Task } from '@grief/shared/contract/funeral';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { counted } from '../../data/counted';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { fullDay } from './words';

const BEAD = 38;
const MOST_DOTS = 6;

/** Seven days must fit across a phone, so their words grow only a little. A chosen day is spelt out below. */
export function useCalendarType(size: number): TextStyle {
  return { fontSize: size * Math.min(useTheme().textScale, 1.15), lineHeight: 26, textAlign: 'center' };
}

export function TaskDot({ done }: { done: boolean }): ReactNode {
  const { colors } = useTheme();
  const ring = {
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.primary,
  };
  return <View style={[ring, done && { backgroundColor: colors.primary }]} />;
}

interface BeadProps {
  isToday?: boolean;
  isService?: boolean;
  size?: number;
  children?: ReactNode;
}

export function Bead({ isToday, isService, size = BEAD, children }: BeadProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        {
          width: size,
          height: size,
          borderRadius: RADIUS.round,
          alignItems: 'center',
          justifyContent: 'center',
        },
        isToday && { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.primary },
        isService && { backgroundColor: colors.memory },
      ]}
    >
      {children}
    </View>
  );
}

interface Props {
  day: string;
  today: string;
  serviceDay: string | null;
  tasks: Task[];
  chosen: boolean;
  onChoose(): void;
}

export function TimelineDay({ day, today, serviceDay, tasks, chosen, onChoose }: Props): ReactNode {
  const { colors } = useTheme();
  const numerals = useCalendarType(18);
  const [isToday, isService] = [day === today, day === serviceDay];
  const onTheWay = serviceDay !== null && today <= day && day <= serviceDay;
  const count = counted(tasks.length, 'task');
  const spoken = [fullDay(day), isToday && 'today', isService && 'the service', tasks.length > 0 && count];

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onChoose}
      style={{
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        paddingVertical: 4,
        gap: 4,
        borderRadius: RADIUS.control,
      }}
    >
      {/* One length of the band that runs from today to the service. */}
      {onTheWay && (
        <View
          style={[
            { position: 'absolute', top: 4, height: BEAD, backgroundColor: colors.memorySoft },
            { start: isToday ? '50%' : 0, end: isService ? '50%' : 0 },
          ]}
        />
      )}
      {chosen && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.primarySoft, borderRadius: RADIUS.control },
            { borderWidth: 1, borderColor: colors.primary },
          ]}
        />
      )}
      <Bead isToday={isToday} isService={isService}>
        <Text
          variant={isToday || isService || tasks.length > 0 ? 'label' : 'body'}
          color={isService ? 'surface' : tasks.length > 0 ? 'text' : 'textSoft'}
          allowFontScaling={false}
          style={numerals}
        >
          {Number(day.slice(8))}
        </Text>
      </Bead>
      <View
        style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2, maxWidth: BEAD }}
      >
        {tasks.slice(0, MOST_DOTS).map(({ id, status }) => (
          <TaskDot key={id} done={status === 'done'} />
        ))}
      </View>
    </Tappable>
  );
}
