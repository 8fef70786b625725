import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

export const USUAL_REPLY = 'That sounds like a lot to carry.';

/**
 * Tests steer it with directions in the user's words, which works whichever process it runs in:
 * `[say TEXT]`, `[fail]`, `[stall]` until it is aborted, and `[await FILE]` until that file exists.
 * In the test's own process, `script` gives replies and directions for the next requests, `requests` and
 * `preloads` hold what it was asked, and `current` is its state.
 */
function steerableModel() {
  const model = {
    current: 'ready',
    script: [],
    requests: [],
    preloads: [],
    slots: 1,
    state: () => model.current,
    async *reply(request, signal) {
      model.requests.push(request);
      const scripted = model.script.shift();
      const directions = [
        ...(scripted ?? request.turns.at(-1).text).matchAll(/\[(say|fail|stall|await) ?([^\]]*)\]/g),
      ];
      if (directions.length === 0) yield* (scripted ?? USUAL_REPLY).split(/(?= )/);
      for (const [, direction, detail] of directions) {
        if (direction === 'say') yield* `${detail} `.split(/(?= )/);
        if (direction === 'fail') throw new Error('The stand-in was told to fail');
        if (direction === 'stall' && !signal.aborted) await once(signal, 'abort');
        while (direction === 'await' && !existsSync(detail)) await sleep(20, null, { signal });
        signal.throwIfAborted();
      }
    },
    preload: async (prompt) => void model.preloads.push(prompt),
    close: async () => {},
  };
  return model;
}

export function aiStandIns() {
  return { chatModel: steerableModel() };
}
