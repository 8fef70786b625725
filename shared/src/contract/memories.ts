import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';
import { can, type Role } from '../roles';
import { Id, text } from '../text';
import { InSpace } from './spaces';

export const MOST_MEMORIES = 5000;
export const PAGE_SIZE = { usual: 20, most: 200 };

export const MemoryText = text(2000).trim();
export const EMPTY_MEMORY = 'Please write a few words or choose a photo.';

const Memory = z.object({
  id: Id,
  /** Later memories have higher positions. */
  position: z.int(),
  authorId: Id,
  authorName: z.string(),
  text: z.string(),
  photo: z.object({ id: Id, width: z.int(), height: z.int() }).nullable(),
  /** Counts changes to the text. */
  version: z.int(),
  /** Its words or its photo have been chosen for the memorial page. */
  onMemorial: z.boolean(),
  createdAt: Instant,
});
export type Memory = z.infer<typeof Memory>;

const Board = z.object({ memories: z.array(Memory), more: z.boolean() });
export type Board = z.infer<typeof Board>;

/** Anyone may change and delete their own. Other people's go by the role table. */
export function mayChange(
  memory: Pick<Memory, 'authorId'>,
  member: { id: string; role: Role },
  action: 'editAnyMemory' | 'deleteAnyMemory',
): boolean {
  return memory.authorId === member.id || can(member.role, action);
}

const OneMemory = InSpace.extend({ id: Id });

export const NewMemory = OneMemory.extend({ text: MemoryText, photoId: Id.nullable().default(null) }).refine(
  (memory) => memory.text || memory.photoId,
  EMPTY_MEMORY,
);
export type NewMemory = z.infer<typeof NewMemory>;

export const memories = {
  /** Newest first. `before` is the position of the last one that the reader has. */
  list: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}/memories' }))
    .input(
      InSpace.extend({
        before: z.int().min(0).optional(),
        limit: z.int().min(1).max(PAGE_SIZE.most).default(PAGE_SIZE.usual),
      }),
    )
    .output(Board),
  get: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}/memories/{id}' }))
    .input(OneMemory)
    .output(Memory),
  add: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/memories' }))
    .input(NewMemory)
    .output(Memory),
  update: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/memories/{id}' }))
    .input(OneMemory.extend({ version: z.int(), text: MemoryText.optional(), photoId: Id.nullish() }))
    .output(Memory),
  delete: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/memories/{id}' }))
    .input(OneMemory)
    .output(z.void()),
};
