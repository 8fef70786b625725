import { PAGE_SIZE, type Board } from '@grief/shared/contract/memories';
import { useSWRConfig } from 'swr';
import type { Api } from './api';
import { useApi } from './app-services';
import { useAction, type Attempt } from './use-action';
import { useServerData, type ServerData } from './use-server-data';

export const boardKey = (spaceId: string): string => `spaces/${spaceId}/memories`;

/** Adds earlier pages to `board` until it has `count` memories, or there are no more. */
export async function fillBoard(
  api: Api,
  spaceId: string,
  count: number,
  board: Board = { memories: [], more: true },
): Promise<Board> {
  while (board.more && board.memories.length < count) {
    const limit = Math.min(count - board.memories.length, PAGE_SIZE.most);
    const page = await api.memories.list({ spaceId, limit, before: board.memories.at(-1)?.position });
    board = { memories: [...board.memories, ...page.memories], more: page.more };
  }
  return board;
}

/** A space's newest memories. A live update fetches as many as are showing, so the reader keeps their place. */
export function useBoard(spaceId: string): ServerData<Board> & { earlier: Attempt<[]> } {
  const api = useApi();
  const { cache } = useSWRConfig();
  const fetched = (): Board | undefined => cache.get(boardKey(spaceId))?.data;
  const shown = (): number => fetched()?.memories.length ?? 0;
  const board = useServerData(boardKey(spaceId), () =>
    fillBoard(api, spaceId, Math.max(shown(), PAGE_SIZE.usual)),
  );

  const earlier = useAction(async () => {
    const from = fetched();
    const longer = await fillBoard(api, spaceId, shown() + 2 * PAGE_SIZE.usual, from);
    // A live update that came meanwhile, or is on its way, would be lost under this.
    await board.mutate(longer, {
      revalidate: fetched() !== from || cache.get(boardKey(spaceId))?.isValidating,
    });
  });
  return { ...board, earlier };
}
