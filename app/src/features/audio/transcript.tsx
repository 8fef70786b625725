import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCardStyle } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';

export function Transcript({ paragraphs }: { paragraphs: string[] }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <View style={useCardStyle()}>
      <Tappable
        aria-expanded={shown}
        onPress={() => setShown(!shown)}
        style={[
          { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
          { paddingHorizontal: 20, paddingVertical: 16, borderRadius: RADIUS.card },
        ]}
      >
        <Text variant="label">Read the transcript</Text>
        <Icon glyph={shown ? ChevronUp : ChevronDown} color="textSoft" />
      </Tappable>
      {shown && (
        <Stack gap={16} style={{ padding: 20, paddingTop: 4 }}>
          {paragraphs.map((words, index) => (
            <Text key={index} variant="excerpt" selectable>
              {words}
            </Text>
          ))}
        </Stack>
      )}
    </View>
  );
}
