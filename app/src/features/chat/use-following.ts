import { useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_THE_END = 24;

interface Following {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** The user has sent something, so they want to see the end. */
  resume(): void;
  /** Brings `y` to the top, and keeps later words from pushing it away. */
  holdAt(y: number): void;
}

/** Keeps the newest words in view, and never moves someone who has scrolled up. */
export function useFollowing(startAtEnd: boolean): Following {
  const view = useRef<ScrollView>(null);
  const { current: state } = useRef({ following: startAtEnd, y: 0, height: 0, furthest: Infinity });

  function follow(): void {
    const y = Math.min(state.height, state.furthest);
    if (state.following && y > state.y) view.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollProps: {
      ref: view,
      scrollEventThrottle: 16,
      onLayout: follow,
      onContentSizeChange(_width, height) {
        state.height = height;
        follow();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const left = contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (left < NEAR_THE_END) state.following = true;
        else if (contentOffset.y < state.y) state.following = false;
        state.y = contentOffset.y;
      },
    },
    resume() {
      Object.assign(state, { following: true, furthest: Infinity });
      follow();
    },
    holdAt(y) {
      state.furthest = y;
      view.current?.scrollTo({ y, animated: false });
    },
  };
}
