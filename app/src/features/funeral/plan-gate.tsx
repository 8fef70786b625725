import type { Space } from '@grief/shared/contract/spaces';
import { useState, type ReactNode } from 'react';
import { WithSpace } from '../../data/space-gate';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { usePlanning, type Planning } from './planning';

interface Props {
  title: string;
  children: (planning: Planning) => ReactNode;
}

export function WithPlan({ space, title, children }: Props & { space: Space }): ReactNode {
  const { source, planning } = usePlanning(space);
  if (planning) return children(planning);
  return (
    <Screen title={title}>
      <Loaded from={source}>{() => null}</Loaded>
    </Screen>
  );
}

/** For the plan's forms, which open only for those who may change it. */
export function Editing({ spaceId, ...props }: Props & { spaceId: string }): ReactNode {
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
export function WithLine<Line extends { id: string }>({ id, among, children }: LineProps<Line>): ReactNode {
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
