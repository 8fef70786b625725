import { Component, Suspense, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Button } from './button';
import { Loading } from './progress';
import { Frame, Screen } from './screen';

export function LoadingScreen(): ReactNode {
  return (
    <Frame>
      <Loading />
    </Frame>
  );
}

/**
 * A screen whose code is fetched when it is first opened. `React.lazy` would hold its fallback for 300 ms, and
 * would remember a failed fetch for good.
 */
export function lazyScreen(load: () => Promise<ComponentType<object>>): ComponentType<object> {
  let known: ComponentType<object> | undefined;
  return function LazyScreen(props) {
    const [{ Loaded, failure }, setState] = useState<{ Loaded?: typeof known; failure?: Error }>({
      Loaded: known,
    });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (loaded) => setState({ Loaded: (known = loaded) }),
        (error: Error) => setState({ failure: error }),
      );
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded ? <Loaded {...props} /> : <LoadingScreen />;
  };
}

/** Keeps Back and help in reach while a screen loads, and if it cannot be shown. */
export class ScreenBoundary extends Component<{ onRetry: () => void; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return <Suspense fallback={<LoadingScreen />}>{this.props.children}</Suspense>;
    return (
      <Screen
        title="This page didn't open"
        intro="Anything you have saved is safe. Please check your connection and try again."
      >
        <Button kind="main" label="Try again" onPress={this.props.onRetry} />
      </Screen>
    );
  }
}
