import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { KINDS, type Kind } from '../records/kinds';
import { Id } from '../text';

const REVISIONS_KEPT = 20;
export const MAX_MUTATIONS = 200;
/** Characters of JSON in one record. */
export const MAX_RECORD_LENGTH = 1_000_000;
export const TOO_LONG = 'This is too long to back up. Please move some of it into a new one.';

const Kind = z.enum(Object.keys(KINDS) as Kind[]);

/** `data` is checked record by record, so that one bad record blocks no other. Null deletes. */
const Mutation = z.object({
  mid: Id,
  id: Id,
  kind: Kind,
  base: z.array(Id).max(REVISIONS_KEPT),
  data: z.unknown(),
});
export type Mutation = z.infer<typeof Mutation>;

const Row = z.object({
  id: Id,
  kind: Kind,
  /** Ids of the mutations that made this version, newest first. */
  revs: z.array(z.string()),
  /** Whether this is the second of two edits that collided. */
  twin: z.boolean(),
  data: z.unknown(),
});
export type Row = z.infer<typeof Row>;

const Result = z.discriminatedUnion('status', [
  z.object({ mid: Id, status: z.enum(['saved', 'deleteRefused']), row: Row }),
  z.object({ mid: Id, status: z.literal('invalid'), problem: z.string() }),
]);
export type Result = z.infer<typeof Result>;

const Head = z.object({ seq: z.int().min(0), tag: Id });
export type Head = z.infer<typeof Head>;

const SyncRequest = z.object({
  userId: Id,
  cursor: z.int().min(0),
  seen: Head.nullable(),
  mutations: z.array(Mutation).max(MAX_MUTATIONS),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

const SyncReply = z.discriminatedUnion('reset', [
  z.object({ reset: z.literal(true) }),
  z.object({
    reset: z.literal(false),
    results: z.array(Result),
    rows: z.array(Row),
    cursor: z.int(),
    /** Rows still to pull after this page. */
    remaining: z.int(),
    head: Head.nullable(),
  }),
]);
export type SyncReply = z.infer<typeof SyncReply>;

/** The revisions of the version that a mutation makes. */
export function revisionsOf({ mid, base }: Pick<Mutation, 'mid' | 'base'>): string[] {
  return [mid, ...base].slice(0, REVISIONS_KEPT);
}

/** Whether a change was made without seeing the version that is there now. Nothing collides with a deletion. */
export function collides({ base }: Pick<Mutation, 'base'>, current: Pick<Row, 'revs' | 'data'>): boolean {
  return current.data !== null && !base.some((rev) => rev === current.revs[0]);
}

export const sync = oc
  .meta(openapi({ method: 'POST', path: '/sync' }))
  .input(SyncRequest)
  .output(SyncReply);
