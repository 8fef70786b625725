import type { Logger } from 'pino';
import type { AtRisk, RiskClassifier } from '../../ports/screening';
import type { Encoder } from './encoder';
import type { OnProgress } from './encoder-file';
import { judge, type Head } from './head';
import { passagesOf } from './passages';

const LONGEST_PAUSE_MINUTES = 60;

interface LearnedClassifier extends Required<RiskClassifier> {
  /** Whether the first try at loading the encoder worked. */
  loaded: Promise<boolean>;
}

/** Loads its encoder in the background, and has no opinion until then. */
export function learnedClassifier(
  load: (onProgress: OnProgress) => Promise<Encoder>,
  head: Head,
  log: Logger,
): LearnedClassifier {
  let encoder: Encoder | undefined;
  let retry: NodeJS.Timeout | undefined;
  let reported: number | undefined;

  function report(share: number): void {
    const percent = Math.floor(share * 10) * 10;
    if (percent !== reported)
      log.info(`Fetching the crisis classifier: ${percent}%. Meanwhile the phrase rules decide alone`);
    reported = percent;
  }

  async function start(pauseMinutes = 1): Promise<boolean> {
    try {
      encoder = await load(report);
      log.info('The crisis classifier is ready');
    } catch (error) {
      log.warn(
        `The crisis classifier could not be loaded (${(error as Error).message}), so the phrase rules decide alone. ` +
          `Trying again in ${pauseMinutes} min.`,
      );
      retry = setTimeout(
        start,
        pauseMinutes * 60_000,
        Math.min(2 * pauseMinutes, LONGEST_PAUSE_MINUTES),
      ).unref();
    }
    return encoder !== undefined;
  }

  return {
    loaded: start(),
    async classify(text, signal) {
      if (!encoder) return null;
      let found: AtRisk = 'nobody';
      const passages = passagesOf(text);
      for (const passage of passages) {
        const atRisk = judge(head, await encoder.read(passage, signal), passages.length);
        if (atRisk === 'writer') return atRisk;
        if (atRisk === 'someoneElse' || found === 'nobody') found = atRisk;
      }
      return found;
    },
    async close() {
      clearTimeout(retry);
      await encoder?.close();
    },
  };
}
