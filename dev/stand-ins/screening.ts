import type { Config } from '@grief/server/config';
import type { ScreeningPorts } from '@grief/server/ports/screening';
import type { Logger } from 'pino';

export const devScreeningPorts: (config: Config, log: Logger) => ScreeningPorts = () => ({});
