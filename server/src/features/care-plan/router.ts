import content from '@grief/content/care-plan.json';
import { CarePlanContent, optionsForWeek, type Situation, type Suggestion } from '@grief/shared/care-plan';
import type { CarePlanEvent } from '@grief/shared/contract/care-plan';
import { MOODS } from '@grief/shared/records/writing';
import * as z from 'zod';
import { checkContent } from '../../core/content';
import { signedIn } from '../../core/procedures';
import type { ModelRequest } from '../../ports/ai';

const { system, suggestions } = checkContent('content/care-plan.json', CarePlanContent, () => content);

function requestFor(
  { relationship, daysSince, moods, emotions }: Situation,
  options: Suggestion[][],
): ModelRequest {
  const lines = [
    ...[...new Set(options.flat())].map(
      ({ id, side, text }) => `${id} (${side}): ${text.replace('NAME', 'them')}`,
    ),
    relationship && `Who died: their ${relationship === 'other' ? 'relative or friend' : relationship}.`,
    daysSince !== null && `Days since the death: ${daysSince}.`,
    moods.length > 0 && `Their recent days, oldest first: ${moods.map((mood) => MOODS[mood]).join(', ')}.`,
    emotions.length > 0 && `They have felt: ${emotions.join(', ')}.`,
  ];
  return {
    system,
    turns: [{ role: 'user', text: lines.filter(Boolean).join('\n') }],
    maxTokens: 200,
    temperature: 0.7,
  };
}

export const carePlan = {
  /** The model chooses among written suggestions, so it can advise nothing that nobody has read. */
  suggest: signedIn.carePlan.suggest.handler(
    async ({ context: { ai, db, user }, input: { id, ...situation }, signal }) => {
      const risk = await ai.screen(user, '');
      const call = await db.transaction().execute((trx) => ai.begin(trx, user, { id, risk }));
      const options = optionsForWeek(suggestions, situation);
      const places = options.map(
        (offered, place) =>
          [`${offered[0]?.side} ${place + 1}`, z.enum(offered.map((each) => each.id))] as const,
      );

      async function* events(): AsyncGenerator<CarePlanEvent> {
        if (!call) return;
        try {
          const chosen = yield* call.json(
            requestFor(situation, options),
            z.object(Object.fromEntries(places)),
            signal,
          );
          await call.settle(db);
          yield { type: 'chosen', suggestionIds: Object.values(chosen) };
        } finally {
          await call.refund();
        }
      }
      return events();
    },
  ),
};
