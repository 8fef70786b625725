import type { Logger } from 'pino';
import type { Config } from '../config';
import type { ScreeningPorts } from '../ports/screening';

export const screeningAdapters: (config: Config, log: Logger) => ScreeningPorts = () => ({
  riskClassifier: null,
});
