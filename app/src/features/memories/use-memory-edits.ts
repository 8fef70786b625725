import { useKept } from '../../data/use-kept';

/** Only what the user has changed, and the version of the text that they began from. */
interface Edits {
  version?: number;
  text?: string;
  photoId?: string | null;
}

export function useMemoryEdits(spaceId: string, id: string): ReturnType<typeof useKept<Edits>> {
  return useKept<Edits>(`memory/${spaceId}/${id}`);
}
