import { Component, type ReactNode } from 'react';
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

/** Keeps Back and help in reach if a screen cannot be shown. */
export class ScreenBoundary extends Component<{ onRetry: () => void; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen
        title="This page didn't open"
        intro="You did nothing wrong, and anything you have saved is safe. Please check your connection and try again."
      >
        <Button kind="main" label="Try again" onPress={this.props.onRetry} />
      </Screen>
    );
  }
}
