import { useLibrary } from './use-library';

/** Puts every article on the device, so that one can be read offline without having been opened before. */
export function ArticleKeeper(): null {
  useLibrary();
  return null;
}
