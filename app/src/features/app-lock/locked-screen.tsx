import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegion } from '../../data/region';
import { useAction } from '../../data/use-action';
import type { Lock } from '../../device/abilities/accounts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { countryOf, CrisisLines, EmergencyCall } from '../../ui/helplines';
import { IconBadge } from '../../ui/icon';
import { Title, usePageMargins } from '../../ui/screen';
import { useTheme } from '../../ui/theme';

/** By itself, it is what the app switcher shows. */
export function Blank({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.canvas, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      {children}
    </View>
  );
}

/** Help is drawn here, because the Help screen is under the cover with the others. */
export function LockedScreen({ lock, onUnlock }: { lock: Lock; onUnlock: () => void }): ReactNode {
  const [region] = useRegion();
  const [helping, setHelping] = useState(false);

  const unlock = useAction(async () => {
    // Whoever took the phone's own lock off had to know it, and there is nothing left to ask for.
    if (!(await lock.isAvailable()) || (await lock.unlock())) onUnlock();
  });
  const askOnce = useEffectEvent(unlock.run);
  useEffect(() => void askOnce(), []);

  return (
    <ScrollView
      contentContainerStyle={[
        usePageMargins(),
        { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 24 },
      ]}
    >
      <IconBadge glyph={LockKeyhole} size={64} />
      <Title title="The app is locked" intro="Everything is just as you left it." />
      <Button kind="main" label="Unlock" busy={unlock.busy} onPress={unlock.run} />
      {helping ? (
        <Card tone="help" style={{ gap: 24 }}>
          <CrisisLines country={countryOf(region)} />
          <EmergencyCall country={countryOf(region)} />
        </Card>
      ) : (
        <Button kind="helpOutline" label="Get help now" onPress={() => setHelping(true)} />
      )}
    </ScrollView>
  );
}
