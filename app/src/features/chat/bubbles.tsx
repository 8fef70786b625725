import { showsCard, type Risk } from '@grief/shared/crisis/risk';
import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { CrisisCard } from '../../data/crisis-card';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const BUBBLE = { paddingVertical: 12, paddingHorizontal: 16, gap: 2, maxWidth: '92%' } as const;

export function OwnWords({ text }: { text: string }): ReactNode {
  return (
    <Card
      tone="primary"
      role="group"
      aria-label="You"
      style={[BUBBLE, { alignSelf: 'flex-end', borderBottomRightRadius: 6 }]}
    >
      <Text selectable>{text}</Text>
    </Card>
  );
}

export function CompanionWords({ text }: { text: string }): ReactNode {
  return (
    <Card style={[BUBBLE, { alignSelf: 'flex-start', borderBottomLeftRadius: 6 }]}>
      <Text variant="small" color="textSoft">
        AI companion
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}

/** The help that a risk calls for. It says where it is when it first appears, so that it can be kept in view. */
export function Help({ risk, onShown }: { risk: Risk; onShown?: (y: number) => void }): ReactNode {
  const shown = useRef(false);
  if (risk === 'none' || risk === 'suicideLoss') return null;
  return (
    <View
      onLayout={({ nativeEvent }) => {
        if (shown.current || !onShown) return;
        shown.current = true;
        // The keyboard would cover the numbers.
        if (showsCard(risk)) Keyboard.dismiss();
        onShown(nativeEvent.layout.y - 8);
      }}
    >
      <CrisisCard risk={risk} />
    </View>
  );
}
