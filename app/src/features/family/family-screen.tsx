import { can } from '@grief/shared/roles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { NoSpaceYet } from '../../data/space-gate';
import { SpaceRow } from '../../data/space-row';
import { useSpaces } from '../../data/spaces';
import { Button } from '../../ui/button';
import { Section, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';

export function FamilyScreen(): ReactNode {
  const spaces = useSpaces();
  const [owned, ...alsoOwned] = spaces.data?.filter(({ role }) => can(role, 'manageMembers')) ?? [];
  return (
    <Screen title="Family" intro="Your journal, letters and conversations are never shared here.">
      <Loaded from={spaces}>
        {(all) =>
          all.length === 0 ? (
            <NoSpaceYet
              icon={Users}
              about="One place for relatives and close friends to plan the funeral, gather memories and share papers."
            />
          ) : (
            <>
              <Stack>
                {all.map((space) => (
                  <SpaceRow
                    key={space.id}
                    space={space}
                    to={{ screen: 'Space', params: { spaceId: space.id } }}
                  />
                ))}
                {owned && alsoOwned.length === 0 && (
                  <Button
                    kind="main"
                    icon={UserPlus}
                    label="Invite someone"
                    to={{ screen: 'Invite', params: { spaceId: owned.id } }}
                  />
                )}
              </Stack>
              <Section title="Another space" hint="Each person you remember can have their own.">
                <Button label="Start a family space" to={{ screen: 'NewSpace' }} />
                <Button label="Join with a code" to={{ screen: 'Join' }} />
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
