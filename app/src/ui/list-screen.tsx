import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type CellRendererProps } from 'react-native';
import { Stack } from './layout';
import { Frame, Title, usePageMargins } from './screen';

interface Props<Item> {
  title: string;
  intro?: string;
  items: Item[];
  row: (item: Item) => ReactElement;
  /** What goes between the title and the list. */
  children: ReactNode;
}

/** A browser measures a covered screen's rows as nothing. A list that believed it would lose the reader's place. */
function Cell({ children, onLayout }: CellRendererProps<unknown>): ReactNode {
  return (
    <View
      style={{ paddingTop: 12 }}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** A `Screen` that ends in a list of any length. Only the rows near the window are drawn. */
export function ListScreen<Item extends { id: string }>({
  items,
  row,
  children,
  ...title
}: Props<Item>): ReactNode {
  return (
    <Frame>
      <FlatList
        data={items}
        renderItem={({ item }) => row(item)}
        CellRendererComponent={Cell}
        initialNumToRender={6}
        windowSize={7}
        // On Android, clipping takes the focus from a field in the header.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[usePageMargins(), { paddingTop: 16, paddingBottom: 48 }]}
        ListHeaderComponent={
          <Stack gap={20} style={{ paddingBottom: 8 }}>
            <Title {...title} />
            {children}
          </Stack>
        }
      />
    </Frame>
  );
}
