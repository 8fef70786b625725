import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Inline, Stack } from '../../../ui/layout';

interface Props<Item> {
  noun: string;
  items: Item[];
  onChange(items: Item[]): void;
  mayRemove?(item: Item): Promise<boolean>;
  children(item: Item, index: number, change: (fields: Partial<Item>) => void): ReactNode;
}

/** Cards that can be changed, put in order and removed. */
export function ItemList<Item extends { id: string }>({
  noun,
  items,
  onChange,
  mayRemove,
  children,
}: Props<Item>): ReactNode {
  const without = (item: Item): Item[] => items.filter((each) => each !== item);

  function move(item: Item, to: number): void {
    const moved = without(item);
    moved.splice(to, 0, item);
    onChange(moved);
  }

  async function remove(item: Item): Promise<void> {
    if (!mayRemove || (await mayRemove(item))) onChange(without(item));
  }

  return (
    <Stack>
      {items.map((item, index) => {
        const name = `${noun} ${index + 1}`;
        return (
          <Card key={item.id} style={{ padding: 16, paddingBottom: 8 }}>
            {children(item, index, (fields) =>
              onChange(items.map((each) => (each === item ? { ...item, ...fields } : each))),
            )}
            <Inline gap={0} style={{ columnGap: 20 }}>
              {index > 0 && (
                <Button
                  kind="quiet"
                  icon={ArrowUp}
                  label="Earlier"
                  spokenLabel={`Move ${name} earlier`}
                  onPress={() => move(item, index - 1)}
                />
              )}
              {index < items.length - 1 && (
                <Button
                  kind="quiet"
                  icon={ArrowDown}
                  label="Later"
                  spokenLabel={`Move ${name} later`}
                  onPress={() => move(item, index + 1)}
                />
              )}
              <Button
                kind="quietDanger"
                label="Remove"
                spokenLabel={`Remove ${name}`}
                onPress={() => remove(item)}
                style={{ marginLeft: 'auto' }}
              />
            </Inline>
          </Card>
        );
      })}
    </Stack>
  );
}
