import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type RunnerOptions, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Db } from '../db/connect';
import { describeError } from './logging';

const RESTART_MS = 1000;
const WORKER: RunnerOptions = {
  concurrency: 2,
  noHandleSignals: true,
  logger: new WorkerLogger(() => () => undefined),
  // Unbatched, nothing awaits the recording of a job's end, and a connection cut just then would end the process.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
};

/** Work that outlives a request and a process. A job that throws is tried again later, so it must be repeatable. */
export interface Jobs {
  handle<Payload>(name: string, work: (payload: Payload) => Promise<unknown>): void;
  /** Runs once an hour, on one of the server processes. */
  hourly(name: string, work: () => Promise<unknown>): void;
  start(): void;
  stop(): Promise<void>;
}

/** Queues a job. Given a transaction, the job exists only if that commits. */
export async function queueJob(db: Db, name: string, payload: object): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(db);
}

export function createJobs(pgPool: Pool, log: Logger): Jobs {
  const taskList: TaskList = {};
  const schedule: string[] = [];
  const stopping = new AbortController();
  let working: Promise<void> | undefined;

  const handle: Jobs['handle'] = (name, work) => {
    taskList[name] = async (payload) => {
      await work(payload as never).catch((error: unknown) => {
        log.error({ job: name, ...describeError(error) }, 'a job failed');
        // The queue stores what is thrown, so it gets none of the original's words.
        throw new Error(`${name} failed`);
      });
    };
  };

  /** The worker shuts itself down if it cannot record how a job ended, as when the database restarts. */
  async function keepWorking(): Promise<void> {
    const stopped = once(stopping.signal, 'abort');
    while (!stopping.signal.aborted) {
      await run({ ...WORKER, pgPool, taskList, crontab: schedule.join('\n') })
        .then((runner) => Promise.race([runner.promise, stopped.then(() => runner.stop())]))
        .catch((error: unknown) => log.warn(describeError(error), 'jobs were interrupted'));
      await Promise.race([stopped, sleep(RESTART_MS, null, { ref: false })]);
    }
  }

  return {
    handle,
    hourly(name, work) {
      handle(name, work);
      schedule.push(`0 * * * * ${name} ?max=1`);
    },
    start() {
      working = keepWorking();
    },
    async stop() {
      stopping.abort();
      await working;
    },
  };
}
