import { isSharedWith } from '@grief/shared/vault/stored';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useProfile } from '../user-data';
import { countOf, useVaultView } from './view';

const MOST_NAMED = 8;

/** For the question before someone leaves or is removed: the documents that the family would lose. */
export function DepartingDocuments({ spaceId, userId }: { spaceId: string; userId: string }): ReactNode {
  const { data: view, error } = useVaultView();
  const [they, them] = useProfile().id === userId ? ['you', 'you'] : ['they', 'them'];
  if (!view)
    return error ? (
      <Text>
        Any documents that {they} shared here will go with {them}.
      </Text>
    ) : null;

  const going = view.stored.filter((each) => each.ownerId === userId && isSharedWith(each, spaceId));
  if (going.length === 0) return null;
  const ids = new Set(going.map(({ id }) => id));
  const named = view.documents.filter(({ id }) => ids.has(id)).slice(0, MOST_NAMED);
  return (
    <Stack gap={4}>
      <Text>
        {countOf(going)} that {they} shared here will go with {them}
        {named.length > 0 ? ':' : '.'}
      </Text>
      {named.map(({ id, name }) => (
        <Text key={id} variant="excerpt">
          • {name}
        </Text>
      ))}
      {named.length > 0 && named.length < going.length && (
        <Text>and {going.length - named.length} more.</Text>
      )}
    </Stack>
  );
}
