import type { TributeEvent } from '@grief/shared/contract/tributes';
import { showsCard } from '@grief/shared/crisis/risk';
import { onceScreened } from '../../core/ai/once-screened';
import { signedIn } from '../../core/procedures';
import { writeDraft } from './write-draft';

export const tributes = {
  draft: signedIn.tributes.draft.handler(({ context: { ai, db, user }, input: { id, ...brief }, signal }) =>
    onceScreened(ai.screen(user, Object.values(brief.answers).join('\n'), signal), signal, async (risk) => {
      // Words of someone at risk are not polished. The stream ends early, and the app makes the plain draft.
      const call = showsCard(risk)
        ? null
        : await db.transaction().execute((trx) => ai.begin(trx, user, { id, risk }));

      async function* events(): AsyncGenerator<TributeEvent> {
        try {
          yield { type: 'screened', risk };
          if (!call) return;
          const draft = yield* writeDraft(call, brief, signal);
          if (draft.byAi) await call.settle(db);
          yield { type: 'done', ...draft };
        } finally {
          await call?.refund();
        }
      }
      return events();
    }),
  ),
};
