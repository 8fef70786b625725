import { Task } from '@grief/shared/contract/funeral';
import { formatDay } from '@grief/shared/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormDateField } from '../../data/form-date-field';
import { UnsavedNotice } from '../../data/unsaved-notice';
import { useKeptForm } from '../../data/use-kept-form';
import type { ScreenProps } from '../../routes';
import { Choice, optionsOf, type Option } from '../../ui/choice';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { createTask, deleteTask, updateTask } from './edits';
import { FormButtons } from './form-buttons';
import { Editing, WithLine } from './plan-gate';
import type { Planning } from './planning';
import { STATUSES } from './words';

const Fields = Task.omit({ id: true });
const BLANK: Omit<Task, 'id'> = { title: '', assigneeId: null, due: null, status: 'todo' };

export function TaskScreen({ route: { params } }: ScreenProps<'FuneralTask'>): ReactNode {
  return (
    <Editing spaceId={params.spaceId} title="Task">
      {(planning) => (
        <WithLine key={params.id} id={params.id} among={planning.tasks}>
          {(task) => <TaskForm {...planning} task={task} />}
        </WithLine>
      )}
    </Editing>
  );
}

function TaskForm({ task, ...planning }: Planning & { task: Task | undefined }): ReactNode {
  const from = task ?? BLANK;
  const form = useKeptForm(`spaces/${planning.space.id}/tasks/${task?.id ?? 'new'}`, {
    saved: from,
    joins: task ? undefined : planning.tasks,
    resolver: zodResolver(Fields),
  });
  const id = task?.id ?? form.newId;
  const exists = planning.tasks.some((each) => each.id === id);
  const people: Option<string | null>[] = [
    { value: null, label: 'Nobody yet' },
    ...planning.space.members.map(({ userId, name }) => ({ value: userId, label: name, serif: true })),
  ];

  return (
    <Screen eyebrow="Funeral plan" title={task ? 'Edit task' : 'Add a task'}>
      <UnsavedNotice
        form={form}
        saved={{
          title: ['What needs doing', from.title],
          assigneeId: ['Who will do it', people.find(({ value }) => value === from.assigneeId)?.label],
          due: ['Due date', from.due && formatDay(from.due)],
          status: ['Status', STATUSES[from.status]],
        }}
      />
      <FormField control={form.control} name="title" label="What needs doing?" autoComplete="off" />
      <Controller
        control={form.control}
        name="assigneeId"
        render={({ field: { value, onChange } }) => (
          <Choice chips label="Who will do it?" options={people} value={value} onChange={onChange} />
        )}
      />
      <FormDateField
        control={form.control}
        name="due"
        label="Due date"
        hint="Optional. It puts the task on the timeline."
      />
      <Controller
        control={form.control}
        name="status"
        render={({ field: { value, onChange } }) => (
          <Choice chips label="Status" options={optionsOf(STATUSES)} value={value} onChange={onChange} />
        )}
      />
      <FormButtons
        {...planning}
        form={form}
        toEdit={(saved) => (exists ? updateTask(id, form.onlyChanged(saved)) : createTask({ ...saved, id }))}
        removal={task && { noun: 'task', edit: deleteTask(task.id) }}
      />
    </Screen>
  );
}
