import type { MemorialContent, PagePhoto, Story } from '@grief/shared/contract/memorial';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../columns';

export interface EditionKey {
  spaceId: string;
  edition: 'draft' | 'published';
}

export interface MemoryTables {
  memories: {
    spaceId: string;
    id: string;
    position: Generated<number>;
    authorId: string;
    text: string;
    photoId: string | null;
    version: Generated<number>;
    createdAt: Timestamp;
  };
  memorials: {
    spaceId: string;
    /** Outlasts unpublishing, so that printed cards work again when the page returns. */
    slug: string;
    version: Generated<number>;
    editedBy: string | null;
    acceptsMemories: Generated<boolean>;
    /** Set by the operator, after a report. */
    suspended: Generated<boolean>;
  };
  memorialEditions: EditionKey & {
    portraitId: string | null;
    words: Json<Omit<MemorialContent, 'portraitId' | 'photos' | 'stories'>>;
    /** Made when it is saved, because awkward Markdown is slow to parse and anyone may ask for the page. */
    bioHtml: string;
  };
  memorialPhotos: EditionKey & PagePhoto & { position: number };
  memorialStories: EditionKey & Story & { position: number };
  visitorMemories: {
    spaceId: string;
    id: string;
    name: string;
    text: string;
    approved: Generated<boolean>;
    createdAt: Timestamp;
  };
}
