import type { Space } from '@grief/shared/contract/spaces';
import type { ReactNode } from 'react';
import { WithSpace } from '../../data/space-gate';
import { useLastSeen } from '../../data/use-last-seen';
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

/** Gives a form the task or cost that its address names, or nothing for a new one. */
export function WithLine<Line extends { id: string }>({ id, among, children }: LineProps<Line>): ReactNode {
  const line = useLastSeen(among.find((each) => each.id === id));
  if (line || !id) return children(line);
  return (
    <Screen title="Funeral plan">
      <Notice text="This is no longer in the plan. Someone may have deleted it." />
    </Screen>
  );
}
