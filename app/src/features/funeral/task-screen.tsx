import { Task } from '@grief/shared/contract/funeral';
import { newId } from '@grief/shared/ids';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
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
  const [freshId] = useState(newId);
  const from: Task = task ?? { id: freshId, title: '', assigneeId: null, due: null, status: 'todo' };
  const form = useKeptForm(`spaces/${planning.space.id}/tasks/${task?.id ?? 'new'}`, {
    saved: from,
    resolver: zodResolver(Task),
  });
  const exists = planning.tasks.some(({ id }) => id === from.id);
  const people: Option<string | null>[] = [
    { value: null, label: 'Nobody yet' },
    ...planning.space.members.map(({ userId, name }) => ({ value: userId, label: name, serif: true })),
  ];

  return (
    <Screen eyebrow="Funeral plan" title={task ? 'Edit task' : 'Add a task'}>
      <UnsavedNotice form={form} />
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
      <FormButtons<Task>
        {...planning}
        form={form}
        toEdit={(saved) => (exists ? updateTask(from.id, form.onlyChanged(saved)) : createTask(saved))}
        removal={task && { noun: 'task', edit: deleteTask(task.id) }}
      />
    </Screen>
  );
}
