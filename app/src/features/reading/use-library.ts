import type { Article } from '@grief/shared/contract/articles';
import { useServerData, type ServerData } from '../../data/use-server-data';
import { useUserData } from '../../data/user-data';

const KEY = 'articles';

interface Library {
  version: string;
  articles: Article[];
}

/** Every article. The server sends them again only when one has changed. */
export function useLibrary(): ServerData<Library> {
  const { database } = useUserData();
  return useServerData(KEY, async (api) => {
    const kept = await database.read((reader) => reader.get<Library>('cache', KEY)).catch(() => undefined);
    const { version, articles } = await api.articles.list({ version: kept?.version });
    return { version, articles: articles ?? kept?.articles ?? [] };
  });
}
