import type { Space } from '@grief/shared/contract/spaces';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useBoard } from '../../data/memories';
import { SpaceGate } from '../../data/space-gate';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Frame, usePageMargins } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { BoardTop } from './board-top';
import { bandsOf } from './masonry';
import { MemoryCard } from './memory-card';

const GAP = 16;
const NARROWEST_CARD = 290;

export function BoardScreen({ route }: ScreenProps<'MemoryBoard'>): ReactNode {
  return (
    <SpaceGate
      spaceId={route.params?.spaceId}
      title="Memory board"
      icon={Images}
      about="The memory board gathers photos and stories from you, your family and your friends."
    >
      {(space) => <Board space={space} />}
    </SpaceGate>
  );
}

function Board({ space }: { space: Space }): ReactNode {
  const board = useBoard(space.id);
  const { data, earlier } = board;
  const { textScale } = useTheme();
  const margin = Number(usePageMargins(true).paddingHorizontal);
  const width = useWindowDimensions().width - 2 * margin;
  const across = Math.max(1, Math.floor(width / (NARROWEST_CARD * textScale)));
  const bands = bandsOf(data?.memories ?? [], across);

  const foot = (
    <Stack style={{ paddingTop: GAP }}>
      <Notice text={earlier.error} />
      <Button label="Show earlier memories" busy={earlier.busy} onPress={earlier.run} />
    </Stack>
  );
  return (
    <Frame wide>
      <FlatList
        data={bands}
        keyExtractor={([first]) => String(first?.[0]?.id)}
        renderItem={({ item: band, index }) => (
          // Cards stretch to make a band's columns end level. The last band has nothing to meet.
          <View
            style={{
              flexDirection: 'row',
              gap: GAP,
              paddingTop: GAP,
              alignItems: index < bands.length - 1 ? 'stretch' : 'flex-start',
            }}
          >
            {band.map((cards, column) => (
              <Stack key={column} gap={GAP} style={{ flex: 1 }}>
                {cards.map((memory) => (
                  <MemoryCard key={memory.id} spaceId={space.id} memory={memory} />
                ))}
              </Stack>
            ))}
          </View>
        )}
        initialNumToRender={across === 1 ? 3 : 1}
        windowSize={7}
        onEndReached={() => data?.more && !earlier.error && earlier.run()}
        contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: 48 }}
        ListHeaderComponentStyle={{ paddingTop: 16, paddingBottom: 8 }}
        ListHeaderComponent={<BoardTop space={space} board={board} />}
        ListFooterComponent={data?.more ? foot : null}
      />
    </Frame>
  );
}
