import type { Config } from '@grief/server/config';
import type { FinderPorts } from '@grief/server/ports/finder';
import type { Logger } from 'pino';

export const devFinderPorts: (config: Config, log: Logger) => FinderPorts = () => ({});
