import { asyncIteratorObject, oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Situation } from '../care-plan';
import { Id } from '../text';
import { AiProgress } from './chat';

const CarePlanEvent = z.discriminatedUnion('type', [
  ...AiProgress.options,
  z.object({ type: z.literal('chosen'), suggestionIds: z.array(z.string()) }),
]);
export type CarePlanEvent = z.infer<typeof CarePlanEvent>;

export const carePlan = {
  suggest: oc
    .meta(openapi({ method: 'POST', path: '/ai/care-plan' }))
    .input(Situation.extend({ id: Id }))
    .output(asyncIteratorObject(CarePlanEvent)),
};
