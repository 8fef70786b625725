import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../db/connect';
import { describeError } from './logging';

/** Work that outlives a request and a process. A job that throws is tried again later, so it must be repeatable. */
export interface Jobs {
  handle<Payload>(name: string, work: (payload: Payload) => Promise<unknown>): void;
  /** Runs once an hour, on one of the server processes. */
  hourly(name: string, work: () => Promise<unknown>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Queues a job. Given a transaction, the job exists only if that commits. */
export async function queueJob(db: Db, name: string, payload: object): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(db);
}

export function createJobs(pgPool: Pool, log: Logger): Jobs {
  const taskList: TaskList = {};
  const schedule: string[] = [];
  let runner: Runner | undefined;

  const handle: Jobs['handle'] = (name, work) => {
    taskList[name] = async (payload) => {
      await work(payload as never).catch((error: unknown) => {
        log.error({ job: name, ...describeError(error) }, 'a job failed');
        // The queue stores what is thrown, so it gets none of the original's words.
        throw new Error(`${name} failed`);
      });
    };
  };

  return {
    handle,
    hourly(name, work) {
      handle(name, work);
      schedule.push(`0 * * * * ${name} ?max=1`);
    },
    async start() {
      const logger = new WorkerLogger(() => () => undefined);
      runner = await run({
        pgPool,
        taskList,
        crontab: schedule.join('\n'),
        logger,
        concurrency: 2,
        noHandleSignals: true,
      });
    },
    stop: async () => runner?.stop(),
  };
}
