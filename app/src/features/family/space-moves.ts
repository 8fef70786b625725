import type { Space } from '@grief/shared/contract/spaces';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useSWRConfig } from 'swr';
import { useSpaces } from '../../data/spaces';
import type { RouteParams } from '../../routes';

const NOT_TOOLS = ['Home', 'Family', 'NewSpace', 'Join'];

interface Moves {
  /** After making or joining a space: back to the tool that needed one, or else on to the space. */
  enter(space: Space): Promise<void>;
  /** After leaving or deleting one. */
  exit(spaceId: string): Promise<void>;
}

export function useSpaceMoves(): Moves {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const spaces = useSpaces();
  const { mutate } = useSWRConfig();
  const without = (spaceId: string, all: Space[] = []): Space[] => all.filter(({ id }) => id !== spaceId);

  return {
    async enter(space) {
      await mutate(`spaces/${space.id}`, space, { revalidate: false });
      await spaces.mutate((all) => [space, ...without(space.id, all)]);
      const cameFrom = navigation.getState().routes.at(-2)?.name ?? 'Home';
      if (NOT_TOOLS.includes(cameFrom)) navigation.replace('Space', { spaceId: space.id });
      else navigation.goBack();
    },
    async exit(spaceId) {
      await spaces.mutate((all) => without(spaceId, all));
      navigation.popToTop();
    },
  };
}
