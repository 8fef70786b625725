import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type NativeScrollEvent } from 'react-native';
import { Stack } from './layout';
import { Frame, Title, usePageMargins } from './screen';

const AT_A_TIME = 15;

interface Props<Item> {
  title: string;
  intro?: string;
  items: Item[];
  row: (item: Item) => ReactElement;
  /** What goes between the title and the list. */
  children: ReactNode;
}

/**
 * A `Screen` that ends in a list of any length, whose rows are drawn as they are scrolled to. `FlatList` loses the
 * reader's place in a browser, where a covered screen measures as nothing.
 */
export function ListScreen<Item extends { id: string }>({
  items,
  row,
  children,
  ...title
}: Props<Item>): ReactNode {
  const [count, setCount] = useState(AT_A_TIME);

  function drawMore({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const nearEnd = contentSize.height - contentOffset.y < 3 * layoutMeasurement.height;
    if (nearEnd && count < items.length) setCount(count + AT_A_TIME);
  }

  return (
    <Frame>
      <ScrollView
        onScroll={({ nativeEvent }) => drawMore(nativeEvent)}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        // However tall the window, a list with more to come can be scrolled.
        contentContainerStyle={[
          usePageMargins(),
          { gap: 12, paddingTop: 20, paddingBottom: 48 },
          count < items.length && { minHeight: '110%' },
        ]}
      >
        <Stack gap={20} style={{ paddingBottom: 8 }}>
          <Title {...title} />
          {children}
        </Stack>
        {items.slice(0, count).map((item) => (
          <Fragment key={item.id}>{row(item)}</Fragment>
        ))}
      </ScrollView>
    </Frame>
  );
}
