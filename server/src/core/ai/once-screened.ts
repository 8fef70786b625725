import type { AiProgress } from '@grief/shared/contract/chat';
import type { Risk } from '@grief/shared/crisis/risk';
import { PENDING, PROGRESS_MS, within } from './patience';
import { noAnswer } from './refusals';

/**
 * The stream that `open` gives once the user's words are screened. A refusal has its own HTTP status if that is
 * soon. A long text takes longer than an app or a proxy will wait in silence, so then the stream starts early.
 */
export async function onceScreened<Event>(
  screening: Promise<Risk>,
  signal: AbortSignal | undefined,
  open: (risk: Risk) => Promise<AsyncGenerator<Event>>,
): Promise<AsyncGenerator<Event | AiProgress>> {
  async function opened(): Promise<AsyncGenerator<Event>> {
    // Nothing is stored or counted for someone who has gone. Their device still has the words.
    if (signal?.aborted) throw noAnswer();
    return open(await screening);
  }
  const isSlow = async (): Promise<boolean> => (await within(PROGRESS_MS, screening)) === PENDING;

  async function* early(): AsyncGenerator<Event | AiProgress> {
    do yield { type: 'reading' };
    while (await isSlow());
    yield* await opened();
  }
  return (await isSlow()) ? early() : opened();
}
