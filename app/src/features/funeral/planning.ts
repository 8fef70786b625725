import type { Funeral } from '@grief/shared/contract/funeral';
import type { Space } from '@grief/shared/contract/spaces';
import { can } from '@grief/shared/roles';
import { useEdits } from '../../data/shared-edits';
import { useServerData, type ServerData } from '../../data/use-server-data';
import type { PlanEdit } from './edits';

/** What every part of the funeral plan works from. */
export interface Planning extends Funeral {
  space: Space;
  mayEdit: boolean;
  edit(edit: PlanEdit): Promise<boolean>;
  refusal: string | undefined;
}

export function usePlanning(space: Space): { source: ServerData<Funeral>; planning: Planning | undefined } {
  const spaceId = space.id;
  const source = useEdits(useServerData(`spaces/${spaceId}/funeral`, (api) => api.funeral.get({ spaceId })));
  return {
    source,
    planning: source.data && {
      ...source.data,
      space,
      mayEdit: can(space.role, 'editPlan'),
      refusal: source.refusal,
      edit: ({ show, send }) =>
        source.edit({
          show: (funeral) => ({ ...funeral, ...show(funeral) }),
          send: (api) => send(api.funeral, spaceId),
        }),
    },
  };
}
