import type { Config } from '@grief/server/config';
import type { AiPorts } from '@grief/server/ports/ai';
import type { Logger } from 'pino';

export const devAiPorts: (config: Config, log: Logger) => AiPorts = () => ({});
