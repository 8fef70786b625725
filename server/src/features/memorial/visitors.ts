import { derivedId } from '@grief/shared/ids';
import { ORPCError } from '@orpc/server';
import { lockSpace } from '../../core/access';
import { announce } from '../../core/events';
import { queueJob } from '../../core/jobs';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';
import type { Mail } from '../../ports';
import { readVisitorMemories } from './read';
import type { Visit } from './visit';

export const MAIL_JOB = 'send-memorial-mail';

/** Generous, because everyone at a wake shares the venue's one network address. */
const MEMORIES = { name: 'visitor-memories', tries: 40, minutes: 30 };
const REPORTS = { name: 'memorial-reports', tries: 5, minutes: 60 };
const REPORTS_OF_ONE_PAGE = { name: 'reports-of-memorial', tries: 20, minutes: 60 };
const MOST_MEMORIES = 500;

function sendLater(db: Db, mail: Mail): Promise<void> {
  return queueJob(db, MAIL_JOB, mail);
}

/** The email holds no names and none of the visitor's words, which nobody has checked yet. */
async function tellOwner(trx: Db, appUrl: string, spaceId: string): Promise<void> {
  const { email } = await trx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('email')
    .where((row) => row.and({ spaceId, role: 'owner' }))
    .executeTakeFirstOrThrow();
  if (!email) return;
  await sendLater(trx, {
    to: email,
    subject: 'Someone has left a memory',
    text: `A visitor has left a memory on your memorial page. It will not show unless you approve it, and there is no hurry.\n\n${appUrl}/memorial/${spaceId}/visitors`,
  });
}

export async function leaveMemory(
  { db, limits, clock, appUrl }: Services,
  { spaceId, acceptsMemories }: Visit,
  address: string,
  { name, text }: { name: string; text: string },
): Promise<void> {
  const closed = new ORPCError('FORBIDDEN', { message: 'This page is not taking new memories just now.' });
  if (!acceptsMemories) throw closed;
  await limits.spend(MEMORIES, address);
  await db.transaction().execute(async (trx) => {
    await lockSpace(trx, spaceId);
    const earlier = await trx
      .selectFrom('visitorMemories')
      .select(['id', 'approved'])
      .where('spaceId', '=', spaceId)
      .execute();
    // The same words have the same id, so pressing twice leaves one memory.
    const id = derivedId(spaceId, `${name}\n${text}`);
    if (earlier.some((memory) => memory.id === id)) return;
    if (earlier.length >= MOST_MEMORIES) throw closed;
    await trx
      .insertInto('visitorMemories')
      .values({ spaceId, id, name, text, createdAt: clock.now() })
      .execute();
    await announce(trx, spaceId, 'memorial');
    if (earlier.every(({ approved }) => approved)) await tellOwner(trx, appUrl, spaceId);
  });
}

export async function report(
  { db, limits, config }: Services,
  { spaceId, path }: Visit,
  address: string,
  { reason, email, memory: id }: { reason: string; email: string; memory: string },
): Promise<void> {
  await limits.spend(REPORTS, address);
  await limits.spend(REPORTS_OF_ONE_PAGE, spaceId);
  const [memory] = id ? await readVisitorMemories(db, { spaceId, id, approved: true }) : [];
  const quoted = (words: string): string => words.replace(/^/gm, '> ');
  const paragraphs = [
    `Page: ${config.PUBLIC_URL}${path}`,
    memory && `Memory ${memory.id}:\n${quoted(`${memory.text}\n${memory.name}`)}`,
    `The visitor wrote:\n${quoted(reason)}`,
    email && `They gave this address for a reply. It has not been verified: ${email}`,
    'docs/memories.md says how to take down a page or a memory.',
  ];
  await sendLater(db, {
    to: config.OPERATOR_EMAIL,
    subject: memory ? 'A memory on a memorial page was reported' : 'A memorial page was reported',
    text: paragraphs.filter(Boolean).join('\n\n'),
  });
}
