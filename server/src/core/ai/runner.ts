import type { AiProgress } from '@grief/shared/contract/chat';
import { ORPCError } from '@orpc/server';
import type { ChatModel, ModelRequest, Prompt } from '../../ports/ai';
import type { BaseServices } from '../base-services';
import { describeError } from '../logging';
import { PENDING, PROGRESS_MS, within } from './patience';
import { createQueue } from './queue';
import { noAnswer, tooBusy } from './refusals';

export type ModelEvent = AiProgress | { type: 'text'; text: string };

/** Shares the model out fairly, and gives up on it when it stalls. */
export interface Runner {
  isFull(): boolean;
  run(request: ModelRequest, signal: AbortSignal | undefined): AsyncGenerator<ModelEvent>;
  /** Uses only idle time, and gives way to any real request. */
  preload(prompt: Prompt): Promise<void>;
  close(): Promise<void>;
}

export function createRunner(model: ChatModel, { config, log }: BaseServices): Runner {
  const queue = createQueue(model.slots);
  const running = new Set<AbortController>();
  let preloading = new AbortController();
  const isFull = (): boolean => queue.size() >= model.slots + config.CHAT_QUEUE_LENGTH;

  async function* write(request: ModelRequest, signal: AbortSignal): AsyncGenerator<ModelEvent> {
    const pieces = model.reply(request, signal)[Symbol.asyncIterator]();
    let [progressedAt, reportAt] = [performance.now(), 0];
    let next: Promise<IteratorResult<string>> | undefined;
    try {
      while (performance.now() - progressedAt < config.CHAT_TIMEOUT_SECONDS * 1000) {
        if (performance.now() >= reportAt) {
          reportAt = performance.now() + PROGRESS_MS;
          yield { type: 'writing' };
        }
        const piece = await within(reportAt - performance.now(), (next ??= pieces.next()), signal);
        if (piece === PENDING) continue;
        if (piece.done) return;
        if (piece.value) yield { type: 'text', text: piece.value };
        [next, progressedAt] = [undefined, performance.now()];
      }
      throw new DOMException('The model made no progress', 'TimeoutError');
    } finally {
      // Not awaited, because a model that has stalled may never answer.
      pieces.return?.().catch(() => undefined);
    }
  }

  return {
    isFull,
    async *run(request, signal) {
      if (isFull()) throw tooBusy();
      const place = queue.join();
      const own = new AbortController();
      const stop = signal ? AbortSignal.any([signal, own.signal]) : own.signal;
      const giveUpAt = performance.now() + config.CHAT_QUEUE_SECONDS * 1000;
      running.add(own);
      preloading.abort();
      try {
        while (place.ahead() > 0) {
          if (performance.now() > giveUpAt) throw tooBusy();
          yield { type: 'waiting', ahead: place.ahead() };
          await within(PROGRESS_MS, place.turn, stop);
        }
        yield* write(request, stop);
      } catch (error) {
        if (error instanceof ORPCError) throw error;
        if (!stop.aborted) log.warn(describeError(error), 'the model gave no answer');
        throw noAnswer();
      } finally {
        own.abort();
        running.delete(own);
        place.leave();
      }
    },
    async preload(prompt) {
      if (queue.size() > 0 || model.state() !== 'ready') return;
      preloading.abort();
      const { signal } = (preloading = new AbortController());
      await model.preload(prompt, signal).catch((error: unknown) => {
        if (!signal.aborted) log.warn(describeError(error), 'the model could not read ahead');
      });
    },
    close() {
      [preloading, ...running].forEach((work) => work.abort());
      return model.close();
    },
  };
}
