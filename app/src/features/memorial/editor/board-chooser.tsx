import type { Memory } from '@grief/shared/contract/memories';
import { formatDayOf } from '@grief/shared/dates';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useBoard } from '../../../data/memories';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/choice';
import { Dialog } from '../../../ui/dialog';
import { Loaded } from '../../../ui/loaded';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';

interface Props<Item> {
  spaceId: string;
  items: Item[];
  most: number;
  onChange(items: Item[]): void;
  /** What a memory would be on the page, if it has what is being chosen. */
  itemFrom(memory: Memory): Item | null;
  children(item: Item): ReactNode;
}

function Choices<Item extends { id: string }>({
  spaceId,
  items,
  most,
  onChange,
  itemFrom,
  children,
}: Props<Item>): ReactNode {
  const { earlier, ...board } = useBoard(spaceId);
  // One that is unticked by mistake comes back with its caption or changed words.
  const [onPage] = useState(items);

  function choice(memory: Memory): ReactNode {
    const offered = itemFrom(memory);
    if (!offered) return null;
    const item = onPage.find(({ id }) => id === offered.id) ?? offered;
    const others = items.filter(({ id }) => id !== item.id);
    const full = others.length >= most;
    return (
      <Checkbox
        key={item.id}
        serif
        label={`From ${memory.authorName}`}
        hint={full ? `The page already has ${most}. Untick one to make room.` : formatDayOf(memory.createdAt)}
        preview={children(item)}
        value={others.length < items.length}
        onChange={(chosen) => onChange(chosen && !full ? [...others, item] : others)}
      />
    );
  }

  return (
    <Loaded from={board}>
      {({ memories, more }) => (
        <>
          <Text color="textSoft">
            {more || memories.some(itemFrom)
              ? 'Tick the ones to show. They were shared with the family only, so you may want to ask first.'
              : 'There is nothing to choose yet. When your family adds photos and stories to the memory board, you can pick from them here.'}
          </Text>
          {memories.map(choice)}
          <Notice text={earlier.error} />
          {more && <Button label="Show earlier memories" busy={earlier.busy} onPress={earlier.run} />}
        </>
      )}
    </Loaded>
  );
}

export function BoardChooser<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={Images}
        label="Choose from the board"
        onPress={() => setOpen(true)}
        style={{ flexGrow: 1 }}
      />
      {open && (
        <Dialog
          title="From the memory board"
          onClose={() => setOpen(false)}
          footer={<Button kind="main" label="Done" onPress={() => setOpen(false)} />}
        >
          <Choices {...props} />
        </Dialog>
      )}
    </>
  );
}
