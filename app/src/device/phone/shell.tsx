import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast as show, Toaster } from 'sonner-native';
import { useTheme } from '../../ui/theme';

void preventAutoHideAsync();

export function toast(message: string): void {
  show(message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme, type } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.canvas).finally(hide), [colors]);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
      <Toaster
        position="bottom-center"
        duration={6000}
        toastOptions={{
          style: { backgroundColor: colors.text },
          titleStyle: { ...type('body'), color: colors.canvas },
        }}
      />
    </GestureHandlerRootView>
  );
}
