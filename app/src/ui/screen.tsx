import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './header';
import { Stack } from './layout';
import { PageScrollContext } from './page-scroll';
import { Text } from './text';
import { useTheme } from './theme';
import { COLUMN, PAGE_MARGIN } from './tokens';

/** Side padding that centres the column. It goes inside what scrolls, so that the whole window scrolls. */
export function usePageMargins(wide = false): ViewStyle {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const spare = (width - COLUMN[wide ? 'wide' : 'reading']) / 2;
  return { paddingHorizontal: Math.max(PAGE_MARGIN + Math.max(left, right), spare) };
}

interface TitleProps {
  title: string;
  /** Small words above the title. */
  eyebrow?: string;
  intro?: string;
}

export function Title({ title, eyebrow, intro }: TitleProps): ReactNode {
  return (
    <Stack gap={8}>
      {eyebrow ? (
        <Text variant="small" color="textSoft" style={{ marginBottom: -4 }}>
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="title" level={1}>
        {title}
      </Text>
      {intro ? <Text color="textSoft">{intro}</Text> : null}
    </Stack>
  );
}

interface FrameProps {
  headerStart?: ReactNode;
  children: ReactNode;
}

/** The header and the room under it, for a screen that does its own scrolling: a long list, a chat, an editor. */
export function Frame({ headerStart, children }: FrameProps): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.canvas, paddingTop: top }}
    >
      {/* Always the wide column, so that Back and help are in the same place on every screen. */}
      <View style={[usePageMargins(true), { borderBottomWidth: 1, borderColor: colors.line }]}>
        <Header start={headerStart} />
      </View>
      <View role="main" style={{ flex: 1, paddingBottom: bottom }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps, TitleProps {
  wide?: boolean;
}

/** A titled page that scrolls. */
export function Screen({ wide, headerStart, children, ...title }: ScreenProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <Frame headerStart={headerStart}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[usePageMargins(wide), { gap: 24, paddingTop: 20, paddingBottom: 48 }]}
      >
        <Title {...title} />
        <PageScrollContext value={scroller}>{children}</PageScrollContext>
      </ScrollView>
    </Frame>
  );
}
