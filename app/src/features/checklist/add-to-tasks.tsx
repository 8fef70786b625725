import type { Space } from '@grief/shared/contract/spaces';
import { derivedId } from '@grief/shared/ids';
import { can } from '@grief/shared/roles';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { useSpaces } from '../../data/spaces';
import { useAction } from '../../data/use-action';
import { useServerData } from '../../data/use-server-data';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { PlannedStep } from '../../data/checklist-plan';

/** Offers each space whose tasks the user may edit, or just the one that is for this person. */
export function AddToTasks({
  step,
  personName,
}: {
  step: PlannedStep;
  personName: string | undefined;
}): ReactNode {
  const editable = useSpaces().data?.filter(({ role }) => can(role, 'editPlan')) ?? [];
  const theirs = editable.filter(({ name }) => name === personName);
  const spaces = theirs.length > 0 ? theirs : editable;
  return spaces.map((space) => (
    <AddToSpace
      key={space.id}
      step={step}
      space={space}
      tasks={theirs.length > 0 ? "the family's tasks" : `the tasks for ${space.name || space.title}`}
    />
  ));
}

function AddToSpace({
  step,
  space: { id: spaceId },
  tasks,
}: {
  step: PlannedStep;
  space: Space;
  tasks: string;
}): ReactNode {
  const api = useApi();
  const funeral = useServerData(`spaces/${spaceId}/funeral`, () => api.funeral.get({ spaceId }));
  // The same for every relative, so that two who add a step make one task.
  const id = derivedId(spaceId, step.id);
  const add = useAction(async () => {
    await api.funeral.createTask({ spaceId, id, title: step.title, due: step.due });
    await funeral.mutate();
  });

  if (funeral.data?.tasks.some((task) => task.id === id)) {
    return (
      <Button
        kind="quiet"
        icon={Check}
        label={`In ${tasks}`}
        to={{ screen: 'Funeral', params: { spaceId } }}
      />
    );
  }
  return (
    <>
      <Button kind="quiet" icon={Users} label={`Add to ${tasks}`} busy={add.busy} onPress={add.run} />
      <Notice tone="danger" text={add.error} />
    </>
  );
}
