import type { AiProgress } from '@grief/shared/contract/chat';
import * as z from 'zod';
import type { Db } from '../../db/connect';
import type { ModelRequest } from '../../ports/ai';
import { refund, settle, type Charge } from './quota';
import { noAnswer } from './refusals';
import type { ModelEvent, Runner } from './runner';
import { inSentences } from './sentences';

type Request = Omit<ModelRequest, 'schema'>;

/**
 * One thing that the user asked of the model, counted once however many requests it takes.
 * Use it as `try { …; await call.settle(trx) } finally { await call.refund() }`.
 */
export interface Call {
  /** Progress, and the model's text a sentence at a time. Nothing has checked it yet. */
  sentences(request: Request, signal?: AbortSignal): AsyncGenerator<ModelEvent>;
  /** Progress, and then the value: `const plan = yield* call.json(…)`. Prefer enums to nullables and number ranges. */
  json<T>(request: Request, schema: z.ZodType<T>, signal?: AbortSignal): AsyncGenerator<AiProgress, T>;
  /** Makes the charge final. False if a resend has taken over, in which case nothing should be stored. */
  settle(db: Db): Promise<boolean>;
  /** Gives the message back, unless it is settled. */
  refund(): Promise<void>;
}

export function createCall(db: Db, runner: Runner, charge: Charge): Call {
  return {
    sentences: (request, signal) => inSentences(runner.run(request, signal)),
    async *json(request, schema, signal) {
      let written = '';
      for await (const event of runner.run({ ...request, schema: z.toJSONSchema(schema) }, signal)) {
        if (event.type === 'text') written += event.text;
        else yield event;
      }
      try {
        return schema.parse(JSON.parse(written));
      } catch {
        throw noAnswer();
      }
    },
    settle: (trx) => settle(trx, charge),
    refund: () => refund(db, charge),
  };
}
