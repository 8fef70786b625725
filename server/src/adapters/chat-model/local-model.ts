import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { oneAtATime } from '@grief/shared/in-turn';
import type { Logger } from 'pino';
import type { Config } from '../../config';
import type { ChatModel } from '../../ports/ai';
import type { Engine } from './llama-engine';

const LONGEST_WAIT_MINUTES = 60;

async function fetchAndLoad(config: Config, log: Logger, signal: AbortSignal): Promise<Engine> {
  // Loaded here, so that the server starts listening without waiting for the library.
  const { resolveModelFile } = await import('node-llama-cpp');
  const { loadEngine } = await import('./llama-engine');
  const name = config.CHAT_MODEL;
  let reported = -1;
  const file = await resolveModelFile(name.startsWith('hf:') ? name : resolve(name), {
    directory: config.MODEL_DIR,
    cli: false,
    deleteTempFileOnCancel: false,
    signal,
    onProgress({ downloadedSize, totalSize }) {
      const percent = Math.floor((20 * downloadedSize) / totalSize) * 5;
      if (!(percent > reported)) return;
      reported = percent;
      log.info(`Fetching the companion's model: ${percent}% of ${(totalSize / 1e9).toFixed(1)} GB`);
    },
  });
  return loadEngine(file, config, signal);
}

/** A model that runs inside this process. It is fetched and loaded in the background. */
export function localModel(config: Config, log: Logger): ChatModel {
  const closing = new AbortController();
  const inTurn = oneAtATime();
  let engine: Engine | undefined;
  let failed = false;

  async function start(signal: AbortSignal): Promise<void> {
    for (let minutes = 1; !engine && !signal.aborted; minutes = Math.min(minutes * 4, LONGEST_WAIT_MINUTES)) {
      try {
        failed = false;
        engine = await fetchAndLoad(config, log, signal);
        log.info(`The companion is ready, with ${config.CHAT_MODEL}`);
      } catch (error) {
        if (signal.aborted) return;
        failed = true;
        log.warn(
          `The companion's model ${config.CHAT_MODEL} could not be loaded (${(error as Error).message}). ` +
            `Trying again in ${minutes} min. CHAT_MODEL takes a GGUF file, an hf: name or "off".`,
        );
        await sleep(minutes * 60_000, null, { signal, ref: false }).catch(() => undefined);
      }
    }
  }
  const starting = start(closing.signal);

  return {
    state: () => (engine ? 'ready' : failed ? 'unavailable' : 'starting'),
    slots: 1,
    async *reply(request, signal) {
      const release = await new Promise<() => void>((begin) => void inTurn(() => new Promise<void>(begin)));
      try {
        if (!engine) throw new Error('The model is not loaded');
        yield* engine.reply(request, signal);
      } finally {
        release();
      }
    },
    preload: (prompt, signal) => inTurn(async () => engine?.preload(prompt, signal)),
    async close() {
      closing.abort();
      await starting;
      await inTurn(async () => engine?.close());
    },
  };
}
