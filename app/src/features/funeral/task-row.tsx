import type { Task } from '@grief/shared/contract/funeral';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../data/locale';
import { Card, useCardStyle } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { updateTask } from './edits';
import type { Planning } from './planning';
import { assigneeOf, shortDay, STATUSES } from './words';

type Props = Planning & { task: Task };

function dueWords({ due, status }: Task, today: string): string | undefined {
  if (!due || status === 'done') return undefined;
  if (due === today) return 'Due today';
  return `${due < today ? 'Was due' : 'Due'} ${shortDay(due, today)}`;
}

function Summary({ task, space, mayEdit }: Props): ReactNode {
  const { type } = useTheme();
  const assignee = assigneeOf(task, space.members);
  const due = dueWords(task, useToday());
  // An editor's tick box already tells "to do" from "done".
  const tagged = !mayEdit || task.status === 'doing';
  return (
    <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text
        variant={task.status === 'done' ? 'body' : 'label'}
        color={task.status === 'done' ? 'textSoft' : 'text'}
      >
        {task.title}
      </Text>
      {Boolean(assignee || due || tagged) && (
        <Inline style={{ rowGap: 4 }}>
          {tagged && (
            <Tag
              text={STATUSES[task.status]}
              tone={task.status === 'todo' ? undefined : 'primary'}
              icon={task.status === 'done' ? Check : undefined}
            />
          )}
          {assignee ? (
            <Text variant="small" style={{ fontFamily: type('excerpt').fontFamily }}>
              {assignee}
            </Text>
          ) : null}
          {due ? (
            <Text variant="small" color="textSoft">
              {due}
            </Text>
          ) : null}
        </Inline>
      )}
    </Stack>
  );
}

export function TaskRow(props: Props): ReactNode {
  const { task, space, mayEdit, edit } = props;
  const { colors, textScale } = useTheme();
  const card = useCardStyle();
  const done = task.status === 'done';
  if (!mayEdit) {
    return (
      <Card role="listitem" style={{ paddingVertical: 16 }}>
        <Summary {...props} />
      </Card>
    );
  }
  return (
    <View role="listitem" style={[card, { flexDirection: 'row' }]}>
      <Tappable
        role="checkbox"
        aria-checked={done}
        aria-label={`Done: ${task.title}`}
        onPress={() => edit(updateTask(task.id, { status: done ? 'todo' : 'done' }))}
        style={{ padding: 16, justifyContent: 'center', borderRadius: RADIUS.card }}
      >
        <View
          style={[
            { width: 30, height: 30, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
            done ? { backgroundColor: colors.primary } : { borderWidth: 1.5, borderColor: colors.outline },
          ]}
        >
          {done && <Icon glyph={Check} size={20} color="onPrimary" />}
        </View>
      </Tappable>
      <Tappable
        to={{ screen: 'FuneralTask', params: { spaceId: space.id, id: task.id } }}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          paddingVertical: 16,
          paddingRight: 16,
          borderRadius: RADIUS.card,
        }}
      >
        <Summary {...props} />
        {textScale < 1.5 && <Icon glyph={ChevronRight} color="textSoft" />}
      </Tappable>
    </View>
  );
}
