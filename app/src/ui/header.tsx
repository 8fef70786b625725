import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Inline } from './layout';
import { useTheme } from './theme';

/** The way back and the way to help, on every screen. `start` stands where Back would on a first screen. */
export function Header({ start }: { start?: ReactNode }): ReactNode {
  const { colors, textScale } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  return (
    <Inline role="banner" gap={4} style={{ justifyContent: 'space-between', paddingVertical: 8 }}>
      {isFirst ? (
        (start ?? <View />)
      ) : (
        <Button
          kind="quiet"
          icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
          style={{ gap: 2, marginLeft: -6 }}
        />
      )}
      {route.name !== 'Help' && (
        <Button
          kind="helpOutline"
          icon={textScale < 1.2 ? LifeBuoy : undefined}
          label="Get help now"
          to={{ screen: 'Help' }}
          style={{
            borderRadius: 28,
            paddingHorizontal: 16,
            paddingVertical: 4,
            backgroundColor: colors.helpSoft,
          }}
        />
      )}
    </Inline>
  );
}
