import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useAppServices } from './data/app-services';
import { WAITING_LINK } from './data/preferences';
import { useDevice } from './device/context';
import type { Phase, ScreenEntry, Screens } from './routes';
import { ScreenBoundary } from './ui/screen-boundary';
import { useTheme } from './ui/theme';

const APP_NAME = 'Grief Support Companion';
const FIRST_SCREEN: Record<Phase, string> = { signedOut: 'Welcome', onboarding: 'Onboarding', ready: 'Home' };

const Stack = createNativeStackNavigator();

function screensIn(screens: Screens, phase: Phase): [string, ScreenEntry<object>][] {
  return Object.entries(screens as Record<string, ScreenEntry<object>>).filter(
    ([, { phase: when = 'ready' }]) => when === phase || when === 'always',
  );
}

function pathsIn(
  screens: Screens,
  phase: Phase,
): { initialRouteName: string; screens: Record<string, string> } {
  const paths = screensIn(screens, phase).map(([name, { path }]) => [name, path] as const);
  return { initialRouteName: FIRST_SCREEN[phase], screens: Object.fromEntries(paths) };
}

function stateOf(screens: Screens, path: string, phase: Phase): ReturnType<typeof getStateFromPath> {
  return getStateFromPath<ParamListBase>(path, pathsIn(screens, phase));
}

/** `screens` may grow. A way to one that has not arrived yet is followed when it does. */
export function Navigation({ phase, screens }: { phase: Phase; screens: Screens }): ReactNode {
  const { colors, scheme } = useTheme();
  const { restart, onScreenChange, linkPrefixes } = useDevice();
  const { preferences } = useAppServices();
  const container = useNavigationContainerRef<ParamListBase>();

  const unanswered = useRef<NavigationAction>(undefined);
  useEffect(() => unanswered.current && container.dispatch(unanswered.current), [container, screens]);

  const linking = useMemo(
    (): LinkingOptions<ParamListBase> => ({
      prefixes: linkPrefixes,
      config: pathsIn(screens, phase),
      getStateFromPath(path) {
        const state = stateOf(screens, path, phase);
        const wanted = stateOf(screens, path, 'ready')?.routes.at(-1);
        if (!state && wanted && wanted.name !== FIRST_SCREEN.ready) preferences.set(WAITING_LINK, path);
        return state;
      },
    }),
    [screens, phase, linkPrefixes, preferences],
  );

  function openWaitingLink(): void {
    const path = preferences.get<string>(WAITING_LINK);
    if (phase !== 'ready' || !path) return;
    preferences.set(WAITING_LINK, undefined);
    container.resetRoot(stateOf(screens, path, phase));
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      onReady={openWaitingLink}
      onUnhandledAction={(action) => (unanswered.current = action)}
      onStateChange={() => {
        unanswered.current = undefined;
        onScreenChange?.();
      }}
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
        {screensIn(screens, phase).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
