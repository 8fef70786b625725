import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from '../../ui/text';

const UNSEEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 } as const;

/** Reads words to a screen reader. Phones have a call for it, and browsers need the region to be rendered. */
export function useAnnouncer(): [region: ReactNode, announce: (words: string) => void] {
  const [said, setSaid] = useState({ words: '', count: 0 });
  function announce(words: string): void {
    setSaid(({ count }) => ({ words, count: count + 1 }));
    AccessibilityInfo.announceForAccessibility(words);
  }
  const region = (
    <View role="log" aria-label="Latest reply" style={UNSEEN}>
      <Text key={said.count}>{said.words}</Text>
    </View>
  );
  return [region, announce];
}
