import type { Logger } from 'pino';
import type { Config } from '../config';
import type { AiPorts } from '../ports/ai';

export const aiAdapters: (config: Config, log: Logger) => AiPorts = () => ({});
