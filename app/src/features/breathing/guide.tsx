import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PAGE_MARGIN, RADIUS, type Color } from '../../ui/tokens';
import type { TimedStep } from './patterns';
import type { Stopwatch } from './use-stopwatch';

/** Each ring's share of the whole, with the lungs empty and full. */
const RINGS: { outputRange: number[]; color: Color; opacity: number }[] = [
  { outputRange: [0.5, 1], color: 'primarySoft', opacity: 1 },
  { outputRange: [0.45, 0.82], color: 'primary', opacity: 0.14 },
  { outputRange: [0.4, 0.64], color: 'primary', opacity: 0.2 },
];
const CORE = 0.35;

interface Props {
  step: TimedStep;
  stopwatch: Stopwatch;
}

/** Undefined until the system has answered. */
function useReducedMotion(): boolean | undefined {
  const [reduced, setReduced] = useState<boolean>();
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

function disc(across: number): ViewStyle {
  return {
    width: across,
    height: across,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

function StillDisc({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[disc(200), { backgroundColor: colors.primarySoft }]}>
      <View style={[disc(112), { backgroundColor: colors.primary }]}>{children}</View>
    </View>
  );
}

function Rings({ step, stopwatch: { read, running }, children }: Props & { children: ReactNode }): ReactNode {
  const { colors, textScale } = useTheme();
  const { width, height } = useWindowDimensions();
  const [elapsed] = useState(() => new Animated.Value(read()));
  const end = step.endsAt * 1000;

  // Set from the clock at every step and after every pause, so that it cannot drift from the words.
  useEffect(() => {
    elapsed.setValue(read());
    if (!running) return;
    const duration = Math.max(0, end - read());
    Animated.timing(elapsed, {
      toValue: end,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => elapsed.stopAnimation();
  }, [elapsed, end, read, running]);

  const fullness = elapsed.interpolate({
    inputRange: [end - step.seconds * 1000, end],
    outputRange: [step.from, step.to],
    easing: Easing.inOut(Easing.sin),
    extrapolate: 'clamp',
  });
  const size = Math.min(320, width - 2 * PAGE_MARGIN, height * 0.38);
  return (
    <View aria-hidden style={[disc(size), { borderWidth: 1, borderColor: colors.line }]}>
      {RINGS.map(({ outputRange, color, opacity }, index) => (
        <Animated.View
          key={index}
          testID="breathing-ring"
          style={[
            disc(size),
            { position: 'absolute', backgroundColor: colors[color], opacity },
            { transform: [{ scale: fullness.interpolate({ inputRange: [0, 1], outputRange }) }] },
          ]}
        />
      ))}
      <View style={[disc(Math.max(size * CORE, 48 * textScale)), { backgroundColor: colors.primary }]}>
        {children}
      </View>
    </View>
  );
}

/** What to do now, and for how long. With reduced motion only the words and the count change. */
export function Guide({ step, stopwatch }: Props): ReactNode {
  const reduced = useReducedMotion();
  const words = stopwatch.running ? step.words : 'Paused';
  // Phones speak this. A browser ignores it, and speaks the status below.
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);

  const count = (
    <Text aria-hidden variant="display" color="onPrimary" style={{ fontVariant: ['tabular-nums'] }}>
      {step.endsAt - stopwatch.seconds}
    </Text>
  );
  return (
    <Stack gap={20} style={{ alignItems: 'center' }}>
      {reduced && <StillDisc>{count}</StillDisc>}
      {reduced === false && (
        <Rings step={step} stopwatch={stopwatch}>
          {count}
        </Rings>
      )}
      <Text role="status" variant="title" color="primary" style={{ textAlign: 'center' }}>
        {words}
      </Text>
    </Stack>
  );
}
