import type { Logger } from 'pino';
import type { Config } from '../config';
import type { AccountPorts } from '../ports/accounts';

export const accountAdapters: (config: Config, log: Logger) => AccountPorts = () => ({});
