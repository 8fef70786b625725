import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useAppServices } from './data/app-services';
import { useDevice } from './device/context';
import type { Phase, ScreenEntry } from './routes';
import { screens } from './screens';
import { lazyScreen, ScreenBoundary } from './ui/screen-boundary';
import { useTheme } from './ui/theme';

const APP_NAME = 'Grief Support Companion';
const FIRST_SCREEN: Record<Phase, string> = { signedOut: 'Welcome', onboarding: 'Onboarding', ready: 'Home' };
/** A link that was opened before signing in, such as an invitation. */
const WAITING_LINK = 'waitingLink';

const Stack = createNativeStackNavigator();

const SCREENS = Object.entries(screens as Record<string, ScreenEntry<object>>).map(([name, entry]) => ({
  name,
  phase: 'ready',
  ...entry,
  component: 'load' in entry ? lazyScreen(entry.load) : entry.component,
}));

function screensIn(phase: Phase): typeof SCREENS {
  return SCREENS.filter((screen) => screen.phase === phase || screen.phase === 'always');
}

function pathsIn(phase: Phase): { initialRouteName: string; screens: Record<string, string> } {
  const paths = screensIn(phase).map(({ name, path }) => [name, path] as const);
  return { initialRouteName: FIRST_SCREEN[phase], screens: Object.fromEntries(paths) };
}

function stateOf(path: string, phase: Phase): ReturnType<typeof getStateFromPath> {
  return getStateFromPath<ParamListBase>(path, pathsIn(phase));
}

export function Navigation({ phase }: { phase: Phase }): ReactNode {
  const { colors, scheme } = useTheme();
  const { restart, onScreenChange, linkPrefixes } = useDevice();
  const { preferences } = useAppServices();
  const container = useNavigationContainerRef<ParamListBase>();

  const linking = useMemo(
    (): LinkingOptions<ParamListBase> => ({
      prefixes: linkPrefixes,
      config: pathsIn(phase),
      getStateFromPath(path) {
        const state = stateOf(path, phase);
        const wanted = stateOf(path, 'ready')?.routes.at(-1);
        if (!state && wanted && wanted.name !== FIRST_SCREEN.ready) preferences.set(WAITING_LINK, path);
        return state;
      },
    }),
    [phase, linkPrefixes, preferences],
  );

  function openWaitingLink(): void {
    const path = preferences.get<string>(WAITING_LINK);
    if (phase !== 'ready' || !path) return;
    preferences.set(WAITING_LINK, undefined);
    container.resetRoot(stateOf(path, phase));
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      onReady={openWaitingLink}
      onStateChange={() => onScreenChange?.()}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
    >
      <Stack.Navigator
        initialRouteName={FIRST_SCREEN[phase]}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary onRetry={restart}>{children}</ScreenBoundary>}
      >
        {screensIn(phase).map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
