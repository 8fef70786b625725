import { MOST_STORIES, type Story } from '@grief/shared/contract/memorial';
import type { Memory } from '@grief/shared/contract/memories';
import { newId } from '@grief/shared/ids';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useProfile } from '../../../data/user-data';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/dialog';
import { EmptyState } from '../../../ui/empty-state';
import { Field } from '../../../ui/field';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { BoardChooser } from './board-chooser';
import type { Form } from './form';
import { ItemList } from './item-list';

function storyFrom({ id, text, authorName }: Memory): Story | null {
  return text ? { id, text, author: authorName, memoryId: id } : null;
}

export function StoriesPart({ spaceId, draft: { stories }, errors, change }: Form): ReactNode {
  const { displayName } = useProfile();
  const confirm = useConfirm();
  const list = { items: stories, onChange: (items: Story[]) => change({ stories: items }) };

  async function mayRemove({ text, memoryId }: Story): Promise<boolean> {
    if (memoryId || !text.trim()) return true;
    return confirm({
      title: 'Remove this story?',
      text: 'Its words are not kept anywhere else.',
      action: 'Remove it',
      cancel: 'Keep it',
      danger: true,
    });
  }

  return (
    <>
      {stories.length === 0 ? (
        <EmptyState
          icon={Quote}
          tone="memory"
          title="The stories people tell"
          text="A small moment often says the most. Write one here, or choose from the memory board. Nothing from the board is shown unless you choose it."
        />
      ) : (
        <ItemList noun="story" {...list} mayRemove={mayRemove}>
          {(story, index, changeStory) => (
            <>
              <Field
                serif
                multiline
                label={`Story ${index + 1}`}
                hint={
                  story.memoryId
                    ? 'From the memory board. Changing it here leaves the board as it is.'
                    : undefined
                }
                value={story.text}
                error={errors[`stories.${index}.text`]}
                onChangeText={(text) => changeStory({ text })}
              />
              <Field
                serif
                label="Told by"
                autoCapitalize="words"
                value={story.author}
                error={errors[`stories.${index}.author`]}
                onChangeText={(author) => changeStory({ author })}
              />
            </>
          )}
        </ItemList>
      )}
      <Inline>
        <Button
          icon={PenLine}
          label="Write a story"
          disabled={stories.length >= MOST_STORIES}
          onPress={() =>
            list.onChange([...stories, { id: newId(), text: '', author: displayName, memoryId: null }])
          }
          style={{ flexGrow: 1 }}
        />
        <BoardChooser {...list} spaceId={spaceId} most={MOST_STORIES} itemFrom={storyFrom}>
          {({ text }) => <Text variant="excerpt">{text}</Text>}
        </BoardChooser>
      </Inline>
    </>
  );
}
