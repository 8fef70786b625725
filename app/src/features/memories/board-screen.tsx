import type { Space } from '@grief/shared/contract/spaces';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { useBoard } from '../../data/memories';
import { SpaceGate } from '../../data/space-gate';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Frame, usePageMargins } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { BoardTop } from './board-top';
import { bandAt, bandsOf } from './masonry';
import { MemoryCard } from './memory-card';

const GAP = 16;
const NARROWEST_CARD = 290;
const CARDS_NEAR = 24;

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

/**
 * Every card that has been fetched stays laid out, because a virtualised list loses its place while a browser
 * hides its screen. Photos are what take the memory, so only those near the window are drawn.
 */
function Board({ space }: { space: Space }): ReactNode {
  const board = useBoard(space.id);
  const { data, earlier } = board;
  const { textScale } = useTheme();
  const margin = Number(usePageMargins(true).paddingHorizontal);
  const width = useWindowDimensions().width - 2 * margin;
  const across = Math.max(1, Math.floor(width / (NARROWEST_CARD * textScale)));
  const bands = bandsOf(data?.memories ?? [], across);
  const reach = CARDS_NEAR / (bands[0]?.flat().length ?? 1);
  const heights = useRef<number[]>([]);
  const [inView, setInView] = useState(0);

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setInView(bandAt(contentOffset.y, heights.current));
    const nearEnd = contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (nearEnd && data?.more && !earlier.error) void earlier.run();
  }

  return (
    <Frame>
      <ScrollView
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        contentContainerStyle={{ paddingHorizontal: margin, paddingTop: 20, paddingBottom: 48 }}
      >
        <BoardTop space={space} board={board} />
        {bands.map((band, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => (heights.current[index] = nativeEvent.layout.height)}
            // Cards stretch to make a band's columns end level. The last band has nothing to meet.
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
                  <MemoryCard
                    key={memory.id}
                    spaceId={space.id}
                    memory={memory}
                    near={Math.abs(index - inView) <= reach}
                  />
                ))}
              </Stack>
            ))}
          </View>
        ))}
        {data?.more && (
          <Stack style={{ paddingTop: GAP }}>
            <Notice text={earlier.error} />
            <Button label="Show earlier memories" busy={earlier.busy} onPress={earlier.run} />
          </Stack>
        )}
      </ScrollView>
    </Frame>
  );
}
