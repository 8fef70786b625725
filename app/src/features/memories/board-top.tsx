import type { Board } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useOnline } from '../../data/app-services';
import { useUploads } from '../../data/uploads/hooks';
import type { ServerData } from '../../data/use-server-data';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Grid, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Title } from '../../ui/screen';
import { useIsWide } from '../../ui/theme';
import { KeepsakeButton } from './keepsake-button';
import { MEMORY_UPLOADS } from './uploads';
import { WaitingMemory } from './waiting-memory';

/** All that stands above the cards. */
export function BoardTop({ space, board }: { space: Space; board: ServerData<Board> }): ReactNode {
  const online = useOnline();
  const wide = useIsWide();
  const waiting = useUploads(MEMORY_UPLOADS).uploads.filter(({ details }) => details.spaceId === space.id);
  const count = board.data?.memories.length;
  const empty = count === 0 && waiting.length === 0;
  const add = (
    <Button
      kind="main"
      icon={Plus}
      label="Add a memory"
      to={{ screen: 'NewMemory', params: { spaceId: space.id } }}
    />
  );

  return (
    <Stack gap={20} style={{ paddingBottom: 8 }}>
      <Stack
        gap={20}
        style={
          wide && {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            flexWrap: 'wrap',
          }
        }
      >
        <Title eyebrow={space.title} title="Memory board" />
        {!empty && (
          <Stack gap={wide ? 24 : 8} style={wide && { flexDirection: 'row-reverse', alignItems: 'center' }}>
            {add}
            {Boolean(count) && <KeepsakeButton space={space} />}
          </Stack>
        )}
      </Stack>
      {!online && Boolean(count) && waiting.length === 0 && (
        <Notice icon={CloudOff} text="You're offline. This is the board as you last saw it." />
      )}
      {waiting.length > 0 && (
        <Grid least={280} columns={[3, 2]}>
          {waiting.map((upload) => (
            <WaitingMemory key={upload.id} upload={upload} />
          ))}
        </Grid>
      )}
      <Loaded from={board}>
        {() =>
          empty && (
            <EmptyState
              icon={Images}
              tone="memory"
              title={space.name ? `Gather your memories of ${space.name}` : 'Gather your memories'}
              text="A photo, a story, or something they used to say. Everyone in this family space can add to the board, and nobody else can see it."
            >
              <Stack style={wide && { alignSelf: 'flex-start' }}>{add}</Stack>
            </EmptyState>
          )
        }
      </Loaded>
    </Stack>
  );
}
