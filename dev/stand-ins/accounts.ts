import type { Config } from '@grief/server/config';
import type { AccountPorts } from '@grief/server/ports/accounts';
import type { Logger } from 'pino';

export const devAccountPorts: (config: Config, log: Logger) => AccountPorts = () => ({});
