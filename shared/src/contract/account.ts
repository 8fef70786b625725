import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';
import { Id } from '../text';
import { Conversation } from './chat';

const OwnThings = z.object({
  conversations: z.array(Conversation),
  memories: z.array(
    z.object({ id: Id, about: z.string(), text: z.string(), photoId: Id.nullable(), createdAt: Instant }),
  ),
  photoIds: z.array(Id),
});
export type OwnThings = z.infer<typeof OwnThings>;

const Contribution = z.object({ spaceId: Id, memories: z.int(), documents: z.int() });
export type Contribution = z.infer<typeof Contribution>;

export const account = {
  /** Whom to write to about privacy. */
  operator: oc.meta(openapi({ method: 'GET', path: '/operator' })).output(z.object({ email: z.string() })),
  /** What an export needs that no other route gives. The device makes the ZIP, since only it can open the vault. */
  ownThings: oc.meta(openapi({ method: 'GET', path: '/account/export' })).output(OwnThings),
  /** What each of the user's spaces would lose with them. */
  contributions: oc
    .meta(openapi({ method: 'GET', path: '/account/contributions' }))
    .output(z.array(Contribution)),
  delete: oc.meta(openapi({ method: 'DELETE', path: '/account' })).output(z.void()),
};
