import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  AppServicesContext,
  startAppServices,
  usePreference,
  useSessionState,
  type AppServices,
} from './data/app-services';
import { UserDataProvider } from './data/user-data';
import { DeviceContext, useDevice } from './device/context';
import type { Device } from './device/types';
import { AppLock } from './features/app-lock/app-lock';
import { Navigation } from './navigation';
import { ConfirmProvider } from './ui/dialog';
import { ThemeProvider, type ThemeChoice } from './ui/theme';

// If it cannot be fetched, the screens carry on without it until the app is next opened.
const Background = lazy(() =>
  import('./background').then(
    (loaded) => ({ default: loaded.Background }),
    () => ({ default: (): ReactNode => null }),
  ),
);

function Screens(): ReactNode {
  const { profile } = useSessionState();
  if (!profile) return <Navigation key="signedOut" phase="signedOut" />;
  return (
    <UserDataProvider key={profile.id} profile={profile}>
      {profile.consented ? (
        <AppLock>
          <Navigation phase="ready" />
          <Suspense>
            <Background />
          </Suspense>
        </AppLock>
      ) : (
        <Navigation phase="onboarding" />
      )}
    </UserDataProvider>
  );
}

function Themed(): ReactNode {
  const { typography, Shell } = useDevice();
  const [choice] = usePreference<ThemeChoice>('theme', 'system');
  return (
    <ThemeProvider choice={choice} typography={typography}>
      <SafeAreaProvider>
        <Shell>
          <ConfirmProvider>
            <Screens />
          </ConfirmProvider>
        </Shell>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

export function createApp(device: Device): ComponentType {
  const starting = Promise.all([startAppServices(device), device.loadFonts()]);
  return function App() {
    const [services, setServices] = useState<AppServices>();
    useEffect(() => void starting.then(([started]) => setServices(started)), []);
    if (!services) return null;
    return (
      <DeviceContext value={device}>
        <AppServicesContext value={services}>
          <Themed />
        </AppServicesContext>
      </DeviceContext>
    );
  };
}
