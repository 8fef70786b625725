import { STAGES, type Condition, type Count, type Step } from '@grief/shared/checklist-content';
import { addDays, addMonths, daysBetween } from '@grief/shared/dates';
import type { Checklist } from '@grief/shared/records/checklist';
import { EVERYWHERE, GUIDES } from './checklist-guides';

/** After this many days, the first hours' steps are no longer put first. */
const FIRST_HOURS_DAYS = 3;
const SOON_DAYS = 7;

export interface PlannedStep extends Step {
  /** Only when the day of its own starting event is known. */
  due?: string;
  /** An investigation has stopped its clock. */
  waiting: boolean;
  /** Its day is near or past, or a burial depends on it, so it cannot wait its usual turn. */
  pressing: boolean;
  /** Its moment has gone by, so it has probably been seen to. */
  earlier: boolean;
}

/** Public holidays are not known, so working days may give a date that is early, and never one that is late. */
function countFrom(day: string, { amount, unit }: Count): string {
  if (unit === 'days') return addDays(day, amount);
  if (unit === 'months') return addMonths(day, amount);
  if (unit === 'monthEnds') return addDays(addMonths(`${day.slice(0, 8)}01`, amount + 1), -1);
  let due = day;
  for (let left = amount; left > 0;) {
    due = addDays(due, 1);
    if (new Date(due).getUTCDay() % 6 !== 0) left--;
  }
  return due;
}

/** Every step that a person's places could call for, in the order that they usually come. */
export function possibleSteps({ diedIn, livedIn }: Pick<Checklist, 'diedIn' | 'livedIn'>): Step[] {
  const [died, lived] = [GUIDES[diedIn], GUIDES[livedIn]];
  const formalities = died.died.filter((step) => step.beforeBurial);
  const general = EVERYWHERE.flatMap((step) => [
    ...died.died.filter(({ comesBefore }) => comesBefore === step.id),
    step,
  ]);
  return [
    ...[...new Set([...formalities, ...general, ...died.died])].map((step) => ({
      link: died.authority,
      ...step,
    })),
    ...lived.lived.map((step) => ({ link: lived.authority, ...step })),
  ];
}

/** The steps for one death, most pressing first. */
export function planSteps(checklist: Checklist, today: string): PlannedStep[] {
  const { diedIn, livedIn, circumstances, days } = checklist;
  const has = (condition: Condition): boolean =>
    condition === 'awayFromHome' ? diedIn !== livedIn : circumstances.includes(condition);
  const firstHoursOver = daysBetween(days.death ?? today, today) > FIRST_HOURS_DAYS;

  function plan(step: Step): PlannedStep {
    const { count, waitsForInvestigation = false } = step.deadline ?? {};
    const waiting = waitsForInvestigation && has('investigation');
    const start = count && !waiting && days[count.from];
    const due = start ? countFrom(start, count) : undefined;
    const isSoon = due !== undefined && daysBetween(today, due) <= SOON_DAYS;
    return {
      ...step,
      due,
      waiting,
      pressing: isSoon || (has('quickBurial') && (step.beforeBurial ?? step.only.includes('quickBurial'))),
      earlier: firstHoursOver && step.stage === 'hours' && !step.only.includes('quickBurial'),
    };
  }

  /** A pressing step comes straight after the first hours' steps, or first among them if it is one. */
  function urgency({ stage, pressing }: PlannedStep): number {
    const usual = STAGES.indexOf(stage);
    return pressing ? Math.min(usual, 1) - 0.5 : usual;
  }

  return possibleSteps(checklist)
    .filter(({ only, unless }) => only.every(has) && !unless.some(has))
    .map(plan)
    .sort((a, b) => urgency(a) - urgency(b));
}
