import { asyncIteratorObject, oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Risk } from '../crisis/risk';
import { TributeBrief } from '../records/tribute-draft';
import { Id } from '../text';
import { AiProgress } from './chat';

const TributeEvent = z.discriminatedUnion('type', [
  ...AiProgress.options,
  z.object({ type: z.literal('screened'), risk: Risk }),
  /** The whole draft so far. A paragraph that fails its checks is taken back, so this can shrink. */
  z.object({ type: z.literal('draft'), text: z.string() }),
  z.object({ type: z.literal('done'), text: z.string(), byAi: z.boolean() }),
]);
export type TributeEvent = z.infer<typeof TributeEvent>;

export const tributes = {
  draft: oc
    .meta(openapi({ method: 'POST', path: '/ai/tribute' }))
    .input(TributeBrief.extend({ id: Id }))
    .output(asyncIteratorObject(TributeEvent)),
};
