import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { CONTENT_DIR } from '../../core/content';
import { signedIn } from '../../core/procedures';
import { readArticles } from './library';

const library = readArticles(join(CONTENT_DIR, 'articles'));
const version = createHash('sha256').update(JSON.stringify(library)).digest('base64url');

// There is no route for a single article, so fetching them tells the server nothing about what someone reads.
export const articles = {
  list: signedIn.articles.list.handler(({ input }) => ({
    version,
    articles: input.version === version ? null : library,
  })),
};
