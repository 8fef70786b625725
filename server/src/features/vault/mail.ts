import { queueJob } from '../../core/jobs';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';

export const MAIL_JOB = 'vault-mail';

/** The subject, and then each paragraph. */
const WORDS = {
  grantWanted: (name: string) => [
    `${name} is waiting to see your family's documents`,
    `${name} is in your family space, and is waiting to see the documents shared there.`,
    'Please open Grief Support Companion on the phone or computer that you usually use. That lets them in, and there is nothing else to do.',
  ],
  confirmationWanted: (name: string) => [
    `${name} is waiting to see your family's documents`,
    `${name} is using a phone or computer that is new to your family's documents, and needs a relative to confirm that it is really them.`,
    `Please check with ${name} by phone or in person, not by email. Then open the Document vault in Grief Support Companion.`,
  ],
  helpWanted: (name: string) => [
    `${name} has asked you to help unlock their documents`,
    `${name} chose you as their recovery contact, and has asked to open their document vault on a new phone or computer.`,
    `Please speak to ${name} by phone or in person, not by email, and open the Document vault in Grief Support Companion. You will each see a number. Say yes only if the two are the same.`,
  ],
  contactAsked: (name: string) => [
    'Your recovery contact has been asked to unlock your vault',
    `A phone or computer that is signed in as you has asked ${name} to unlock your document vault.`,
    `If that was not you, tell ${name} to say no, and sign out of your other devices in Settings.`,
  ],
} satisfies Record<string, (name: string) => [string, ...string[]]>;

/** Only ids wait in the job queue. */
export interface VaultMail {
  kind: keyof typeof WORDS;
  toId: string;
  aboutId: string;
}

export function queueMail(db: Db, mail: VaultMail): Promise<void> {
  return queueJob(db, MAIL_JOB, mail);
}

export async function sendMail(
  { db, mailer, appUrl }: Services,
  { kind, toId, aboutId }: VaultMail,
): Promise<void> {
  const people = await db
    .selectFrom(['users as reader', 'users as relative'])
    .select(['reader.email', 'relative.displayName'])
    .where('reader.id', '=', toId)
    .where('relative.id', '=', aboutId)
    .executeTakeFirst();
  if (!people?.email) return;
  const [subject, ...paragraphs] = WORDS[kind](people.displayName);
  await mailer.send({ to: people.email, subject, text: [...paragraphs, `${appUrl}/vault`].join('\n\n') });
}
