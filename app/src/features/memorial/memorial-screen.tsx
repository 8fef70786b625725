import type { Space } from '@grief/shared/contract/spaces';
import { can } from '@grief/shared/roles';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useMemorial } from '../../data/memorial';
import { SpaceGate } from '../../data/space-gate';
import type { ScreenProps } from '../../routes';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { useIsWide } from '../../ui/theme';
import { PageSummary } from './page-summary';
import { PartRows } from './part-rows';
import { Publish, Unpublish } from './publishing';
import { Sharing } from './sharing';

export function MemorialScreen({ route }: ScreenProps<'Memorial'>): ReactNode {
  return (
    <SpaceGate
      spaceId={route.params?.spaceId}
      title="Memorial page"
      icon={Globe}
      about="A memorial page tells their story in words and photos. You can send its link to everyone who knew them."
    >
      {(space) => <Overview space={space} />}
    </SpaceGate>
  );
}

function Overview({ space }: { space: Space }): ReactNode {
  const fetched = useMemorial(space.id);
  const edits = can(space.role, 'editMemorial');
  const publishes = can(space.role, 'publishMemorial');
  const wide = useIsWide() && edits;

  return (
    <Screen wide={wide} eyebrow={space.title} title="Memorial page">
      <Loaded from={fetched}>
        {(memorial) => {
          const toPublish = publishes && (!memorial.url || memorial.changed);
          const controls = { spaceId: space.id, memorial, mutate: fetched.mutate };
          return (
            <>
              <Stack gap={32} style={wide && { flexDirection: 'row' }}>
                <Stack style={wide && { flex: 1 }}>
                  <PageSummary memorial={memorial} publishes={publishes} />
                  {toPublish && <Publish {...controls} />}
                  {memorial.url && <Sharing url={memorial.url} person={memorial.draft} main={!toPublish} />}
                </Stack>
                {edits && (
                  <Stack style={wide && { flex: 1 }}>
                    <PartRows spaceId={space.id} memorial={memorial} moderates={publishes} />
                  </Stack>
                )}
              </Stack>
              {publishes && memorial.url && <Unpublish {...controls} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
