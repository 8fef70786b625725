import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Db } from '../db/connect';
import type { Ports } from '../ports';
import type { Jobs } from './jobs';
import type { RateLimits } from './rate-limits';

/** What the services that keep state are built from. */
export interface BaseServices extends Ports {
  config: Config;
  /** The web app's origin, for links that people open. */
  appUrl: string;
  db: Db;
  pool: Pool;
  log: Logger;
  jobs: Jobs;
  limits: RateLimits;
}
