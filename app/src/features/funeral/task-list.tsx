import type { Task } from '@grief/shared/contract/funeral';
import { derivedId } from '@grief/shared/ids';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Inline, Stack } from '../../ui/layout';
import { MoveButtons } from '../../ui/move-buttons';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { createTask, moveTask } from './edits';
import type { Planning } from './planning';
import { TaskRow } from './task-row';

const USUAL_TASKS = [
  'Look for any wishes they left',
  'Ask two funeral homes for prices',
  'Agree the day and the place',
  'Ask someone to lead the service',
  'Tell family and friends',
  'Choose any words and music',
  'Arrange somewhere to gather afterwards',
];

export function TaskList(planning: Planning): ReactNode {
  const { space, tasks, mayEdit, edit } = planning;
  const [ordering, setOrdering] = useState(false);
  const add = mayEdit && (
    <Button
      kind="main"
      icon={Plus}
      label="Add a task"
      to={{ screen: 'FuneralTask', params: { spaceId: space.id } }}
    />
  );

  /** The ids are derived, so two relatives who press together get one list. */
  async function addUsualTasks(): Promise<void> {
    for (const title of USUAL_TASKS) {
      const task: Task = {
        id: derivedId(space.id, title),
        title,
        assigneeId: null,
        due: null,
        status: 'todo',
      };
      if (!(await edit(createTask(task)))) return;
    }
  }

  if (tasks.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title="Share out what needs doing"
        text="Each task can have a person and a day, so nobody has to hold it all in their head."
      >
        {add}
        {mayEdit && <Button label="Start with the usual tasks" onPress={addUsualTasks} />}
      </EmptyState>
    );
  }
  // The two buttons keyed "order" are one element, so that it keeps the keyboard's focus.
  if (ordering && mayEdit) {
    return (
      <>
        <Ordering {...planning} />
        <Button key="order" kind="main" label="Keep this order" onPress={() => setOrdering(false)} />
      </>
    );
  }

  const done = tasks.filter(({ status }) => status === 'done').length;
  return (
    <>
      <ProgressBar label={`${done} of ${tasks.length} done`} done={done / tasks.length} />
      <Stack role="list" aria-label="Tasks">
        {tasks.map((task) => (
          <TaskRow key={task.id} {...planning} task={task} />
        ))}
      </Stack>
      {add}
      {mayEdit && tasks.length > 1 && (
        <Button
          key="order"
          kind="quiet"
          icon={ArrowUpDown}
          label="Change the order"
          onPress={() => setOrdering(true)}
        />
      )}
    </>
  );
}

function Ordering({ tasks, edit }: Planning): ReactNode {
  return (
    <Stack role="list" aria-label="Tasks">
      {tasks.map(({ id, title }, index) => {
        const [above, below] = [tasks[index - 1], tasks[index + 1]];
        return (
          <Card key={id} role="listitem" style={{ paddingTop: 16, paddingBottom: 4, gap: 0 }}>
            <Text variant="label">{title}</Text>
            <Inline style={{ columnGap: 24, rowGap: 0 }}>
              <MoveButtons
                name={title}
                index={index}
                onUp={above && (() => edit(moveTask(id, above.id)))}
                onDown={below && (() => edit(moveTask(below.id, id)))}
              />
            </Inline>
          </Card>
        );
      })}
    </Stack>
  );
}
