import companion from '@grief/content/companion.json';
import { showsCard, SUPPORT_WORDS, type Risk } from '@grief/shared/crisis/risk';
import { mayBeAtRisk } from '../../core/ai/ai';
import type { Shape } from '../../core/ai/checked-reply';
import { checkQuestion, type Known } from '../../core/ai/checks/check';
import { newNeed } from './needs';

const { lines, notes } = companion;
export const RECENT_MESSAGES = 5;

/** How a message is answered: written words, the model's, or the one and then the other. */
export interface Plan {
  opening?: string;
  model?: Shape & { note?: string };
}

interface Situation {
  known: Known;
  risk: Risk;
  /** The risks of the user's earlier messages in the thread, oldest first. */
  earlier: Risk[];
  guided: boolean;
}

export function planReply({ known, risk, earlier, guided }: Situation): Plan {
  const recent = earlier.slice(-RECENT_MESSAGES);
  const forbidden = checkQuestion(known);

  if (showsCard(risk)) {
    const opening = SUPPORT_WORDS[risk];
    // A small model's sympathy slides into agreeing with a wish to die, so that gets written words alone.
    if (risk !== 'someoneElse' || forbidden) return { opening };
    return { opening, model: { sentences: 2, mayAsk: true, note: notes[risk] } };
  }
  // The direct question stands alone, so that the next message is its answer.
  if (risk === 'unclear') return { opening: SUPPORT_WORDS.unclear };
  if (forbidden) {
    const again = forbidden === checkQuestion({ ...known, told: known.told.slice(0, -1) });
    return { opening: again ? companion.askedAgain : lines[forbidden] };
  }

  const model = guided
    ? { sentences: 2, mayAsk: false, note: notes.guided }
    : recent.some(mayBeAtRisk)
      ? { sentences: 4, mayAsk: true, note: notes.afterCrisis }
      : { sentences: 4, mayAsk: true };
  if (risk === 'suicideLoss' && !earlier.includes(risk))
    return { opening: SUPPORT_WORDS.suicideLoss, model: { ...model, sentences: 2, note: notes.suicideLoss } };
  const need = newNeed(known);
  // A model goes on to praise the drink as a way of coping.
  if (need === 'drinking') return { opening: companion.needs.drinking };
  return need ? { opening: companion.needs[need], model: { ...model, sentences: 2 } } : { model };
}
