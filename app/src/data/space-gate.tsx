import type { Space } from '@grief/shared/contract/spaces';
import { can, whyNotAllowed, type SpaceAction } from '@grief/shared/roles';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { Glyph } from '../ui/icon';
import { Stack } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { SpaceRow } from './space-row';
import { useSpace, useSpaces } from './spaces';

interface SpaceProps {
  spaceId: string;
  /** The screen's title until there is a space. */
  title: string;
  /** What the user's role must allow for the screen to open. */
  needs?: SpaceAction;
  /** The whole screen. It starts afresh for another space, and goes when the user is no longer a member. */
  children: (space: Space) => ReactNode;
}

/** A screen that has opened stays open if the role then changes, so that nobody loses what they were typing. */
function Permitted({
  space,
  title,
  needs = 'read',
  children,
}: Omit<SpaceProps, 'spaceId'> & { space: Space }): ReactNode {
  const allowed = can(space.role, needs);
  const [wasAllowed] = useState(allowed);
  if (allowed || wasAllowed) return children(space);
  return (
    <Screen title={title}>
      <Notice text={whyNotAllowed(needs)} />
    </Screen>
  );
}

/** Gives a screen the space that its address names. */
export function WithSpace({ spaceId, ...screen }: SpaceProps): ReactNode {
  const space = useSpace(spaceId);
  if (space.data) return <Permitted key={spaceId} space={space.data} {...screen} />;
  return (
    <Screen title={screen.title}>
      <Loaded from={space}>{() => null}</Loaded>
      {space.gone && <Button label="See your family spaces" to={{ screen: 'Family' }} />}
    </Screen>
  );
}

interface Tool {
  icon: Glyph;
  /** A sentence on what the tool is for, for someone who has no space yet. */
  about: string;
}

export function NoSpaceYet({ icon, about }: Tool): ReactNode {
  return (
    <EmptyState icon={icon} tone="memory" title="Start with a family space" text={about}>
      <Text color="textSoft">It is private. You can use it alone, and invite others when you are ready.</Text>
      <Stack>
        <Button kind="main" label="Start a family space" to={{ screen: 'NewSpace' }} />
        <Button label="Join with a code" to={{ screen: 'Join' }} />
      </Stack>
    </EmptyState>
  );
}

type GateProps = Tool & Pick<SpaceProps, 'title' | 'children'> & { spaceId: string | undefined };

/**
 * Gives a family tool its space: the one in the route's `spaceId`, or the user's only one. Otherwise it leads
 * into choosing, making or joining one, and back to the tool.
 */
export function SpaceGate({ spaceId, title, children, ...tool }: GateProps): ReactNode {
  const { dispatch } = useNavigation();
  const spaces = useSpaces();
  const chosen = spaceId ?? (spaces.data?.length === 1 ? spaces.data[0]?.id : undefined);

  // Pinned in the route, so that joining a second space elsewhere does not take the screen away.
  useEffect(() => {
    if (chosen !== spaceId) dispatch(CommonActions.setParams({ spaceId: chosen }));
  }, [dispatch, chosen, spaceId]);

  if (chosen) {
    return (
      <WithSpace spaceId={chosen} title={title}>
        {children}
      </WithSpace>
    );
  }
  return (
    <Screen title={title} intro={spaces.data?.length ? 'Which family space is this for?' : undefined}>
      <Loaded from={spaces}>
        {(all) =>
          all.length === 0 ? (
            <NoSpaceYet {...tool} />
          ) : (
            <Stack>
              {all.map((space) => (
                <SpaceRow
                  key={space.id}
                  space={space}
                  onPress={() => dispatch(CommonActions.setParams({ spaceId: space.id }))}
                />
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
