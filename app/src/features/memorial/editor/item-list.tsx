import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Inline, Stack } from '../../../ui/layout';
import { MoveButtons } from '../../../ui/move-buttons';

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
              {items.length > 1 && (
                <MoveButtons
                  name={name}
                  index={index}
                  onUp={items[index - 1] && (() => move(item, index - 1))}
                  onDown={items[index + 1] && (() => move(item, index + 1))}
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
