import type { Cost, Funeral, PlanDetails, Task } from '@grief/shared/contract/funeral';
import type { Api } from '../../data/api';

/** How a change looks at once, and how it is sent. */
export interface PlanEdit {
  show(funeral: Funeral): Partial<Funeral>;
  send(routes: Api['funeral'], spaceId: string, options: { signal: AbortSignal }): Promise<void>;
}

function added<Line extends { id: string }>(lines: Line[], line: Line): Line[] {
  return lines.some(({ id }) => id === line.id) ? lines : [...lines, line];
}

function changed<Line extends { id: string }>(lines: Line[], id: string, fields: Partial<Line>): Line[] {
  return lines.map((line) => (line.id === id ? { ...line, ...fields } : line));
}

export function updatePlan(fields: Partial<PlanDetails>): PlanEdit {
  return {
    show: ({ plan }) => ({ plan: { ...plan, ...fields } }),
    send: (routes, spaceId, options) => routes.updatePlan({ spaceId, ...fields }, options),
  };
}

export function saveNotes(notes: string, notesVersion: number): PlanEdit {
  return {
    show: ({ plan }) =>
      plan.notesVersion === notesVersion && plan.notes !== notes
        ? { plan: { ...plan, notes, notesVersion: notesVersion + 1 } }
        : {},
    send: (routes, spaceId, options) => routes.saveNotes({ spaceId, notes, notesVersion }, options),
  };
}

export function createTask(task: Task): PlanEdit {
  return {
    show: ({ tasks }) => ({ tasks: added(tasks, task) }),
    send: (routes, spaceId, options) => routes.createTask({ spaceId, ...task }, options),
  };
}

export function updateTask(id: string, fields: Partial<Task>): PlanEdit {
  return {
    show: ({ tasks }) => ({ tasks: changed(tasks, id, fields) }),
    send: (routes, spaceId, options) => routes.updateTask({ ...fields, spaceId, id }, options),
  };
}

export function moveTask(id: string, beforeId: string): PlanEdit {
  return {
    show({ tasks }) {
      const pair = [id, beforeId].flatMap((wanted) => tasks.filter((task) => task.id === wanted));
      const queue = [...pair];
      return { tasks: tasks.map((task) => (pair.includes(task) && queue.shift()) || task) };
    },
    send: (routes, spaceId, options) => routes.moveTask({ spaceId, id, beforeId }, options),
  };
}

export function deleteTask(id: string): PlanEdit {
  return {
    show: ({ tasks }) => ({ tasks: tasks.filter((task) => task.id !== id) }),
    send: (routes, spaceId, options) => routes.deleteTask({ spaceId, id }, options),
  };
}

export function createCost(cost: Cost): PlanEdit {
  return {
    show: ({ costs }) => ({ costs: added(costs, cost) }),
    send: (routes, spaceId, options) => routes.createCost({ spaceId, ...cost }, options),
  };
}

export function updateCost(id: string, fields: Partial<Cost>): PlanEdit {
  return {
    show: ({ costs }) => ({ costs: changed(costs, id, fields) }),
    send: (routes, spaceId, options) => routes.updateCost({ ...fields, spaceId, id }, options),
  };
}

export function deleteCost(id: string): PlanEdit {
  return {
    show: ({ costs }) => ({ costs: costs.filter((cost) => cost.id !== id) }),
    send: (routes, spaceId, options) => routes.deleteCost({ spaceId, id }, options),
  };
}
