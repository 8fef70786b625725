import type { Memory } from '@grief/shared/contract/memories';
import { formatDayOf } from '@grief/shared/dates';
import ImageIcon from 'lucide-react-native/icons/image';
import Quote from 'lucide-react-native/icons/quote';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../data/photo';
import { useCardStyle } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { linesOf, shapeOf } from './masonry';

interface Props {
  spaceId: string;
  memory: Memory;
  /** Close enough to the window for its photo to be drawn. Its size is the same either way. */
  near: boolean;
}

export const MemoryCard = memo(function MemoryCard({ spaceId, memory, near }: Props): ReactNode {
  const { colors } = useTheme();
  const { id, photo, text, authorName } = memory;
  return (
    <Tappable
      to={{ screen: 'Memory', params: { spaceId, id } }}
      style={[useCardStyle(photo ? undefined : 'memory'), { flexGrow: 1, padding: 8 }]}
    >
      {photo && (
        <View style={{ flexGrow: 1, overflow: 'hidden', borderRadius: 13, backgroundColor: colors.sunken }}>
          <View
            style={{
              width: '100%',
              aspectRatio: shapeOf(photo),
              alignItems: 'center',
              justifyContent: 'center',
            }}
          >
            <Icon glyph={ImageIcon} color="outline" />
          </View>
          {near && <Photo id={photo.id} label={`Photo from ${authorName}`} style={StyleSheet.absoluteFill} />}
        </View>
      )}
      <Stack style={photo ? { padding: 12 } : { padding: 16, flexGrow: 1, justifyContent: 'space-between' }}>
        {!photo && <Icon glyph={Quote} color="memory" />}
        {text ? (
          <Text variant={photo ? 'excerpt' : 'reading'} numberOfLines={linesOf(memory)}>
            {text}
          </Text>
        ) : null}
        <View
          style={{
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            justifyContent: 'space-between',
            columnGap: 12,
          }}
        >
          <Text variant="name" color="memory">
            {authorName}
          </Text>
          <Text variant="small" color="textSoft">
            {formatDayOf(memory.createdAt)}
          </Text>
        </View>
      </Stack>
    </Tappable>
  );
});
