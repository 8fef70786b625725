import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  AppServicesContext,
  startAppServices,
  usePreference,
  useSessionState,
  type AppServices,
} from './data/app-services';
import { DeviceContext, useDevice } from './device/context';
import type { Device } from './device/types';
import { firstScreens } from './first-screens';
import { Navigation } from './navigation';
import type { restOfApp } from './rest-of-app';
import { ConfirmProvider } from './ui/dialog';
import { Loading } from './ui/progress';
import { ThemeProvider, type ThemeChoice } from './ui/theme';

const RETRY_MS = 2000;

interface Progress {
  rest: typeof restOfApp | undefined;
  /** Whether the app was opened at one of the first screens, and so need not wait for the rest. */
  atFirstScreen: boolean;
}

async function fetchRest(): Promise<typeof restOfApp> {
  try {
    return (await import('./rest-of-app')).restOfApp;
  } catch (error) {
    console.warn(error);
    await new Promise((later) => setTimeout(later, RETRY_MS));
    return fetchRest();
  }
}

async function isAtFirstScreen(): Promise<boolean> {
  const url = await Linking.getInitialURL();
  return url !== null && Object.values(firstScreens).some(({ path }) => new URL(url).pathname === `/${path}`);
}

function Screens({ rest, atFirstScreen }: Progress): ReactNode {
  const { profile } = useSessionState();
  if (rest && profile) return <rest.SignedIn profile={profile} />;
  if (!rest && (profile || !atFirstScreen)) return <Loading />;
  return <Navigation phase="signedOut" screens={rest?.screens ?? firstScreens} />;
}

function Themed({ children }: { children: ReactNode }): ReactNode {
  const { typography, Shell } = useDevice();
  const [choice] = usePreference<ThemeChoice>('theme', 'system');
  return (
    <ThemeProvider choice={choice} typography={typography}>
      <SafeAreaProvider>
        <Shell>
          <ConfirmProvider>{children}</ConfirmProvider>
        </Shell>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

export function createApp(device: Device): ComponentType {
  const fetching = fetchRest();
  const linking = fetching.then(({ createLink }) => createLink);
  const starting = Promise.all([startAppServices(device, linking), isAtFirstScreen(), device.loadFonts()]);

  return function App() {
    const [started, setStarted] = useState<[AppServices, boolean, unknown]>();
    const [rest, setRest] = useState<typeof restOfApp>();
    useEffect(() => void Promise.all([starting.then(setStarted), fetching.then(setRest)]), []);
    if (!started) return null;
    const [services, atFirstScreen] = started;
    return (
      <DeviceContext value={device}>
        <AppServicesContext value={services}>
          <Themed>
            <Screens rest={rest} atFirstScreen={atFirstScreen} />
          </Themed>
        </AppServicesContext>
      </DeviceContext>
    );
  };
}
