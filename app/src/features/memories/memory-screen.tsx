import type { Memory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import { formatDayOf } from '@grief/shared/dates';
import { useState, type ReactNode } from 'react';
import { boardKey, useBoard } from '../../data/memories';
import { WithSpace } from '../../data/space-gate';
import { useServerData } from '../../data/use-server-data';
import type { ScreenProps } from '../../routes';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { MemoryEditor } from './memory-editor';
import { WholeMemory } from './whole-memory';

export function MemoryScreen({ route, navigation }: ScreenProps<'Memory'>): ReactNode {
  const { spaceId, id } = route.params;
  return (
    <WithSpace spaceId={spaceId} title="A memory">
      {(space) => (
        <OneMemory
          key={id}
          space={space}
          id={id}
          toBoard={() => navigation.popTo('MemoryBoard', { spaceId })}
        />
      )}
    </WithSpace>
  );
}

function OneMemory({ space, id, toBoard }: { space: Space; id: string; toBoard(): void }): ReactNode {
  // Held on to, so that a relative who deletes the memory does not take away what is being typed.
  const [editing, setEditing] = useState<Memory>();
  const board = useBoard(space.id);
  const fetched = useServerData(`${boardKey(space.id)}/${id}`, (api) =>
    api.memories.get({ spaceId: space.id, id }),
  );
  // The board's copy stands in, so that it opens at once and offline.
  const current = fetched.gone
    ? undefined
    : (fetched.data ?? board.data?.memories.find((each) => each.id === id));
  const memory = current ?? editing;

  function onDeleted(): void {
    void board.mutate(
      (shown) => shown && { ...shown, memories: shown.memories.filter((each) => each.id !== id) },
    );
    toBoard();
  }

  return (
    <Screen
      eyebrow={memory && formatDayOf(memory.createdAt)}
      title={memory ? (editing ? 'Change this memory' : `From ${memory.authorName}`) : 'A memory'}
    >
      <Loaded from={{ ...fetched, data: memory }}>
        {(loaded) =>
          editing ? (
            <MemoryEditor
              spaceId={space.id}
              memory={loaded}
              refetch={() => Promise.all([fetched.mutate(), board.mutate()])}
              onClose={() => setEditing(undefined)}
            />
          ) : (
            <WholeMemory
              space={space}
              memory={loaded}
              onEdit={() => setEditing(loaded)}
              onDeleted={onDeleted}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
