import head from '@grief/content/crisis-head.json';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { ScreeningPorts } from '../ports/screening';
import { learnedClassifier } from './risk-classifier/classifier';
import { loadEncoder } from './risk-classifier/encoder';

export function screeningAdapters(config: Config, log: Logger): ScreeningPorts {
  if (!config.CRISIS_CLASSIFIER) return { riskClassifier: null };
  return {
    riskClassifier: learnedClassifier((onProgress) => loadEncoder(config, { onProgress }), head, log),
  };
}
