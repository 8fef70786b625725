import { HEARTBEAT_MS, type Hint, type Topic } from '@grief/shared/contract/spaces';
import { oneAtATime } from '@grief/shared/in-turn';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { listen } from '../db/listen';
import type { BaseServices } from './base-services';
import { createHintStream, type HintStream } from './hint-stream';
import { describeError } from './logging';

const CHANNEL = 'space_hints';
const BATCH_MS = 10;

interface Announcement extends Hint {
  /** A user who gets this hint without being a member, such as one who has just left. */
  alsoTo?: string;
}

export interface Events {
  /** A device has one stream: a second ends its first. While hints cannot be heard, it ends without a batch. */
  open(signInId: string, signal: AbortSignal | undefined): AsyncGenerator<Hint[], void>;
  close(): Promise<void>;
}

/** Tells the members' devices, through every server process, if and when the transaction commits. */
export async function announce(trx: Db, spaceId: string, topic: Topic, alsoTo?: string): Promise<void> {
  const announcement: Announcement = { spaceId, topic, alsoTo };
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(announcement)})`.execute(trx);
}

/** Read afresh for each batch, so that a removed member or a signed-out device hears no more. */
async function addressees(db: Db, announcements: string[]): Promise<{ signInId: string; hints: Hint[] }[]> {
  const { rows } = await sql<{ signInId: string; hints: Hint[] }>`
    select sign_ins.id as sign_in_id, json_agg(json_build_object('spaceId', "spaceId", 'topic', topic)) as hints
    from json_to_recordset(${`[${announcements.join()}]`}) as news ("spaceId" uuid, topic text, "alsoTo" uuid)
    cross join lateral (
      select user_id from memberships where space_id = "spaceId" union all select "alsoTo"
    ) as hearers
    join sign_ins using (user_id)
    group by sign_ins.id
  `.execute(db);
  return rows;
}

export async function createEvents({ config, db, log }: BaseServices): Promise<Events> {
  const streams = new Map<string, HintStream>();
  const heard = new Set<string>();
  // A slow database makes the batches bigger, and never more numerous.
  const inTurn = oneAtATime();
  let batching: NodeJS.Timeout | undefined;

  /** There is no replay: a device fetches everything when it connects, so ending its stream catches it up. */
  function startOver(error: unknown): void {
    log.warn(describeError(error), 'live updates were interrupted');
    streams.forEach((stream) => stream.end());
  }

  async function flush(): Promise<void> {
    const announcements = [...heard];
    heard.clear();
    batching = undefined;
    for (const { signInId, hints } of await addressees(db, announcements)) streams.get(signInId)?.send(hints);
  }

  const listener = await listen(config.DATABASE_URL, CHANNEL, {
    onLost: startOver,
    onMessage(announcement) {
      if (streams.size === 0) return;
      heard.add(announcement);
      batching ??= setTimeout(() => inTurn(flush).catch(startOver), BATCH_MS);
    },
  });
  const heartbeat = setInterval(() => streams.forEach((stream) => stream.send([])), HEARTBEAT_MS);

  return {
    async *open(signInId, signal) {
      if (!listener.isListening() || signal?.aborted) return;
      const stream = createHintStream();
      streams.get(signInId)?.end();
      streams.set(signInId, stream);
      signal?.addEventListener('abort', stream.end);
      try {
        yield* stream.batches();
      } finally {
        if (streams.get(signInId) === stream) streams.delete(signInId);
      }
    },
    async close() {
      clearInterval(heartbeat);
      clearTimeout(batching);
      streams.forEach((stream) => stream.end());
      await listener.close();
    },
  };
}
