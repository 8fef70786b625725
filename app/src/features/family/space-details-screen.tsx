import { usualTitle, type Space, type SpaceFields } from '@grief/shared/contract/spaces';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { WithSpace } from '../../data/space-gate';
import { useSpace, useSpaces } from '../../data/spaces';
import type { ScreenProps } from '../../routes';
import { Screen } from '../../ui/screen';
import { SpaceForm } from './space-form';

const TITLE = 'Name, dates and photo';

export function SpaceDetailsScreen({ route }: ScreenProps<'SpaceDetails'>): ReactNode {
  return (
    <WithSpace spaceId={route.params.spaceId} title={TITLE} needs="manageSpace">
      {(space) => <Details space={space} />}
    </WithSpace>
  );
}

function Details({ space }: { space: Space }): ReactNode {
  const api = useApi();
  const { dispatch } = useNavigation();
  const spaces = useSpaces();
  const { mutate } = useSpace(space.id);
  const from = { ...space, title: space.title === usualTitle(space.name) ? '' : space.title };

  async function save(changed: Partial<SpaceFields>): Promise<() => void> {
    await mutate(await api.spaces.update({ spaceId: space.id, ...changed }));
    void spaces.mutate();
    return () => dispatch(StackActions.popTo('Space', { spaceId: space.id }));
  }

  return (
    <Screen
      title={TITLE}
      intro="Everyone in the space sees these. Your own private details of them stay as they are."
    >
      <SpaceForm from={from} spaceId={space.id} action="Save" onSave={(_all, changed) => save(changed)} />
    </Screen>
  );
}
