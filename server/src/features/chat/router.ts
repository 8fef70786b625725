import { onceScreened } from '../../core/ai/once-screened';
import { requireAi } from '../../core/ai/refusals';
import { toThread } from '../../core/chat-threads';
import { signedIn } from '../../core/procedures';
import { accept, findPlace } from './accept';
import { readBackground } from './prompt';
import { answer } from './reply';
import { templateOf, TEMPLATES } from './templates';
import { advance, messagesOf, missing, openThread, ownThread, sessionRefusal } from './threads';

const LATEST_MESSAGES = 100;

export const chat = {
  usage: signedIn.chat.usage.handler(({ context }) => context.ai.usage(context.user)),

  templates: signedIn.chat.templates.handler(() => TEMPLATES),

  send: signedIn.chat.send.handler(async ({ context, input, signal }) => {
    const place = await findPlace(context, input);
    const screening = place.resent
      ? Promise.resolve(place.resent.risk)
      : context.ai.screen(context.user, input.text, signal, place.earlier);
    return onceScreened(screening, signal, async (risk) =>
      answer(context, await accept(context, input, place, risk), signal),
    );
  }),

  preload: signedIn.chat.preload.handler(async ({ context, input }) => {
    requireAi(context.user);
    const thread = await ownThread(context.db, context.user.id, input.threadId).executeTakeFirst();
    const template = templateOf((thread ?? input).sessionTemplateId);
    void context.ai.preload(await readBackground(context, template, thread?.id));
  }),

  skipStep: signedIn.chat.skipStep.handler(({ context, input: { threadId, stepIndex, ...input } }) => {
    const { db, user, clock } = context;
    requireAi(user);
    return db.transaction().execute(async (trx) => {
      const own = ownThread(trx, user.id, threadId);
      const template = templateOf(((await own.executeTakeFirst()) ?? input).sessionTemplateId);
      if (!template) throw missing();
      const row = await openThread(trx, context, {
        id: threadId,
        title: template.title,
        sessionTemplateId: template.id,
      });
      // A repeat of a skip that has already happened changes nothing.
      if (stepIndex < row.stepIndex) return toThread(row, clock.now());
      const refusal = sessionRefusal(context, row, template);
      if (refusal) throw refusal;
      await trx
        .updateTable('chatThreads')
        .set({ updatedAt: clock.now() })
        .where('id', '=', threadId)
        .execute();
      await advance(trx, threadId, template, stepIndex);
      return toThread(await own.executeTakeFirstOrThrow(), clock.now());
    });
  }),

  list: signedIn.chat.list.handler(async ({ context: { db, user, clock }, input: { kind, limit } }) => {
    const rows = await db
      .selectFrom('chatThreads')
      .selectAll()
      .where('userId', '=', user.id)
      .where('sessionTemplateId', kind === 'free' ? 'is' : 'is not', null)
      .orderBy('updatedAt', 'desc')
      .limit(limit + 1)
      .execute();
    return {
      threads: rows.slice(0, limit).map((row) => toThread(row, clock.now())),
      more: rows.length > limit,
    };
  }),

  get: signedIn.chat.get.handler(async ({ context: { db, user, clock }, input: { threadId, from } }) => {
    const row = await ownThread(db, user.id, threadId).executeTakeFirstOrThrow(missing);
    const newestFirst = messagesOf(db, threadId).orderBy('position', 'desc');
    const wanted =
      from === undefined ? newestFirst.limit(LATEST_MESSAGES) : newestFirst.where('position', '>=', from);
    return { thread: toThread(row, clock.now()), messages: (await wanted.execute()).reverse() };
  }),

  remove: signedIn.chat.remove.handler(async ({ context: { db, user }, input: { threadId } }) => {
    await db.deleteFrom('chatThreads').where('id', '=', threadId).where('userId', '=', user.id).execute();
  }),
};
