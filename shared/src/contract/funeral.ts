import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Day, TimeOfDay, TimeZone } from '../dates';
import { Id, line, text } from '../text';
import { InSpace } from './spaces';

/** Of tasks, and again of costs. */
export const MAX_LINES = 200;

/** Whole hundredths of the plan's currency, so that sums are exact. */
export const Amount = z.number().max(1e12, 'That amount is too large. Please check it.').int().min(0);

export const PlanDetails = z.object({
  date: Day.nullable(),
  time: TimeOfDay.nullable(),
  /** Where the service is held. */
  timeZone: TimeZone,
  venue: line(200),
  officiant: line(120),
  budget: Amount.nullable(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'A currency has a code of three letters, such as INR.')
    .nullable(),
});
export type PlanDetails = z.infer<typeof PlanDetails>;

const Notes = z.object({ notes: text(10_000), notesVersion: z.int32().min(0) });

const Plan = PlanDetails.extend({ ...Notes.shape, timeZone: z.string() });
export type Plan = z.infer<typeof Plan>;

export const Task = z.object({
  id: Id,
  title: line(200, 'Please say what needs doing.'),
  assigneeId: Id.nullable(),
  due: Day.nullable(),
  status: z.enum(['todo', 'doing', 'done']),
});
export type Task = z.infer<typeof Task>;

export const Cost = z.object({
  id: Id,
  title: line(120, 'Please say what it is for.'),
  quote: Amount.nullable(),
  actual: Amount.nullable(),
  /** In words, because it may be the estate, an insurer or a friend. */
  paidBy: line(80),
  repaid: z.boolean(),
});
export type Cost = z.infer<typeof Cost>;

/** Tasks and costs come in their order. */
const Funeral = z.object({ plan: Plan, tasks: z.array(Task), costs: z.array(Cost) });
export type Funeral = z.infer<typeof Funeral>;

const OneLine = InSpace.extend({ id: Id });
const TaskChange = Task.partial().extend(OneLine.shape);
const CostChange = Cost.partial().extend(OneLine.shape);

/** Every write may be repeated. A create whose id the space already has changes nothing. */
export const funeral = {
  get: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}/funeral' }))
    .input(InSpace)
    .output(Funeral),
  updatePlan: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/funeral' }))
    .input(PlanDetails.partial().extend(InSpace.shape))
    .output(z.void()),
  /** `notesVersion` is the one that the writer started from. A stale one gives 409. */
  saveNotes: oc
    .meta(openapi({ method: 'PUT', path: '/spaces/{spaceId}/funeral/notes' }))
    .input(Notes.extend(InSpace.shape))
    .output(z.void()),
  /** Phones cannot list these for themselves. */
  timeZones: oc
    .meta(openapi({ method: 'GET', path: '/time-zones' }))
    .output(z.array(z.object({ id: z.string(), name: z.string() }))),

  createTask: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/tasks' }))
    .input(TaskChange.extend({ title: Task.shape.title }))
    .output(z.void()),
  updateTask: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/tasks/{id}' }))
    .input(TaskChange)
    .output(z.void()),
  /** Makes one task come before another, by swapping the two if it does not already. */
  moveTask: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/tasks/{id}/move' }))
    .input(OneLine.extend({ beforeId: Id }))
    .output(z.void()),
  deleteTask: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/tasks/{id}' }))
    .input(OneLine)
    .output(z.void()),

  createCost: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/costs' }))
    .input(CostChange.extend({ title: Cost.shape.title }))
    .output(z.void()),
  updateCost: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/costs/{id}' }))
    .input(CostChange)
    .output(z.void()),
  deleteCost: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/costs/{id}' }))
    .input(OneLine)
    .output(z.void()),
};
