import { once } from 'node:events';
import { showsCard, type Risk } from '@grief/shared/crisis/risk';
import { crisisLevel, screenText } from '@grief/shared/crisis/rules';
import type { AtRisk } from '../../ports/screening';
import type { BaseServices } from '../base-services';
import { describeError } from '../logging';

/** Many times what the classifier needs, so that a busy server is slower and not less careful. */
const patienceFor = (text: string): number => 60_000 + 40 * text.length;

type Screening = Pick<BaseServices, 'riskClassifier' | 'log'>;

async function askClassifier(
  { riskClassifier, log }: Screening,
  text: string,
  gone?: AbortSignal,
): Promise<AtRisk | null> {
  if (!riskClassifier) return null;
  const timeout = AbortSignal.timeout(patienceFor(text));
  const tooLate = once(timeout, 'abort').then(() => Promise.reject(timeout.reason));
  const signal = gone ? AbortSignal.any([timeout, gone]) : timeout;
  try {
    return await Promise.race([tooLate, riskClassifier.classify(text, signal)]);
  } catch (error) {
    if (!gone?.aborted)
      log.warn(describeError(error), 'the crisis classifier gave no answer, so the rules decided alone');
    return null;
  }
}

/**
 * Screens a user's words with both layers. It never fails, and the classifier can only raise the risk.
 * Reading stops once the user is `gone`, and the words must then not be used.
 */
export async function screen(services: Screening, text: string, gone?: AbortSignal): Promise<Risk> {
  const byRules = screenText(text);
  if (showsCard(byRules)) return byRules;
  const atRisk = await askClassifier(services, text, gone);
  if (atRisk === 'writer') return crisisLevel(text);
  if (atRisk === 'unsure' && byRules === 'none') return 'unclear';
  return atRisk === 'someoneElse' ? atRisk : byRules;
}

/** Adds one to this year's count of cards shown. It never fails, because the card matters more than the count. */
export async function countReferral({
  db,
  clock,
  log,
}: Pick<BaseServices, 'db' | 'clock' | 'log'>): Promise<void> {
  await db
    .insertInto('crisisReferrals')
    .values({ year: clock.now().getUTCFullYear(), count: 1 })
    .onConflict((conflict) =>
      conflict.column('year').doUpdateSet((eb) => ({ count: eb('crisisReferrals.count', '+', 1) })),
    )
    .execute()
    .catch((error: unknown) => log.warn(describeError(error), 'a crisis referral was not counted'));
}
