import type { Space } from '@grief/shared/contract/spaces';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { SpaceGate, WithSpace } from '../../data/space-gate';
import type { ScreenProps } from '../../routes';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { CostForm } from './cost-form';
import { DetailsForm } from './details-form';
import { NotesForm } from './notes-form';
import { Overview } from './overview';
import { usePlanning, type Planning } from './planning';
import { TaskForm } from './task-form';

interface Props {
  title: string;
  children: (planning: Planning) => ReactNode;
}

function WithPlan({ space, title, children }: Props & { space: Space }): ReactNode {
  const { source, planning } = usePlanning(space);
  if (planning) return children(planning);
  return (
    <Screen title={title}>
      <Loaded from={source}>{() => null}</Loaded>
    </Screen>
  );
}

function Editing({ spaceId, ...props }: Props & { spaceId: string }): ReactNode {
  return (
    <WithSpace spaceId={spaceId} title={props.title} needs="editPlan">
      {(space) => <WithPlan space={space} {...props} />}
    </WithSpace>
  );
}

interface LineProps<Line> {
  id: string | undefined;
  among: Line[];
  children: (line: Line | undefined) => ReactNode;
}

/** Holds on to a task or cost as it was first seen, so that a relative who deletes it does not take the form away. */
function WithLine<Line extends { id: string }>({ id, among, children }: LineProps<Line>): ReactNode {
  const current = among.find((line) => line.id === id);
  const [first, setFirst] = useState(current);
  if (current && !first) setFirst(current);
  if (first || !id) return children(first);
  return (
    <Screen title="Funeral plan">
      <Notice text="This is no longer in the plan. Someone may have deleted it." />
    </Screen>
  );
}

export function FuneralScreen({ route }: ScreenProps<'Funeral'>): ReactNode {
  const title = 'Funeral plan';
  const about =
    'Keep the date, the tasks and the costs in one place, where the whole family can see who is doing what.';
  return (
    <SpaceGate spaceId={route.params?.spaceId} title={title} icon={CalendarDays} about={about}>
      {(space) => (
        <WithPlan space={space} title={title}>
          {(planning) => <Overview {...planning} />}
        </WithPlan>
      )}
    </SpaceGate>
  );
}

export function DetailsScreen({ route }: ScreenProps<'FuneralDetails'>): ReactNode {
  return (
    <Editing spaceId={route.params.spaceId} title="Funeral details">
      {(planning) => <DetailsForm {...planning} />}
    </Editing>
  );
}

export function NotesScreen({ route }: ScreenProps<'FuneralNotes'>): ReactNode {
  return (
    <Editing spaceId={route.params.spaceId} title="Notes">
      {(planning) => <NotesForm {...planning} />}
    </Editing>
  );
}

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

export function CostScreen({ route: { params } }: ScreenProps<'FuneralCost'>): ReactNode {
  return (
    <Editing spaceId={params.spaceId} title="Cost">
      {(planning) => (
        <WithLine key={params.id} id={params.id} among={planning.costs}>
          {(cost) => <CostForm {...planning} cost={cost} />}
        </WithLine>
      )}
    </Editing>
  );
}
