import type { Logger } from 'pino';
import type { Config } from '../config';
import type { FinderPorts } from '../ports/finder';

export const finderAdapters: (config: Config, log: Logger) => FinderPorts = () => ({});
