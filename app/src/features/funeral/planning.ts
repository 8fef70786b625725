import type { Funeral } from '@grief/shared/contract/funeral';
import type { Space } from '@grief/shared/contract/spaces';
import { can } from '@grief/shared/roles';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useApi } from '../../data/app-services';
import { useEdits } from '../../data/shared-edits';
import { useServerData, type ServerData } from '../../data/use-server-data';
import type { PlanEdit } from './edits';

/** What every part of the funeral plan works from. */
export interface Planning extends Funeral {
  space: Space;
  mayEdit: boolean;
  edit(edit: PlanEdit): Promise<boolean>;
  refusal: string | undefined;
  /** From a form, even one that was opened by its address. */
  backToPlan(): void;
}

export function usePlanning(space: Space): { source: ServerData<Funeral>; planning: Planning | undefined } {
  const api = useApi();
  const { dispatch } = useNavigation();
  const spaceId = space.id;
  const source = useEdits(useServerData(`spaces/${spaceId}/funeral`, () => api.funeral.get({ spaceId })));
  return {
    source,
    planning: source.data && {
      ...source.data,
      space,
      mayEdit: can(space.role, 'editPlan'),
      refusal: source.refusal,
      backToPlan: () => dispatch(StackActions.popTo('Funeral', { spaceId })),
      edit: ({ show, send }) =>
        source.edit({
          show: (funeral) => ({ ...funeral, ...show(funeral) }),
          send: (options) => send(api.funeral, spaceId, options),
        }),
    },
  };
}
