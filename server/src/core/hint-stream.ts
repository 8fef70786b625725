import type { Hint } from '@grief/shared/contract/spaces';

export interface HintStream {
  send(hints: Hint[]): void;
  end(): void;
  /** Starts with an empty batch, which tells the device that it is connected. */
  batches(): AsyncGenerator<Hint[], void>;
}

/** One device's hints. Repeats fold together while they wait, so a slow reader costs no more memory. */
export function createHintStream(): HintStream {
  const waiting = new Map<string, Hint>();
  let due = true;
  let ended = false;
  let wake: (() => void) | undefined;

  return {
    send(hints) {
      for (const hint of hints) waiting.set(`${hint.spaceId}/${hint.topic}`, hint);
      due = true;
      wake?.();
    },
    end() {
      ended = true;
      wake?.();
    },
    async *batches() {
      while (!ended) {
        if (due) {
          const batch = [...waiting.values()];
          waiting.clear();
          due = false;
          yield batch;
        } else {
          await new Promise<void>((resolve) => (wake = resolve));
        }
      }
    },
  };
}
