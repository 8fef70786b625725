import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { RADIUS } from '../ui/tokens';
import { Photo } from './photo';

interface Props {
  name: string;
  photoId: string | null;
  size?: number;
}

/** The person in a round frame: their photo, or else their initial. */
export function Portrait({ name, photoId, size = 56 }: Props): ReactNode {
  const { colors } = useTheme();
  const [initial] = name;
  const frame = {
    width: size,
    height: size,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.memory,
  };
  return (
    <View
      aria-hidden
      style={[
        frame,
        {
          backgroundColor: colors.surface,
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
        },
      ]}
    >
      {initial ? (
        <Text
          variant="heading"
          color="memory"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={Heart} color="memory" size={size * 0.4} />
      )}
      {photoId && <Photo id={photoId} size="small" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
