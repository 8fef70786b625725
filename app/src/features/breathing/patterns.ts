import type { BreathingSession } from '@grief/shared/records/breathing-session';

export type Plan = Pick<BreathingSession, 'pattern' | 'minutes'>;

interface Step {
  words: string;
  seconds: number;
  /** How full the lungs are at its start and its end, from 0 to 1. */
  from: number;
  to: number;
}

const breatheIn = (seconds: number): Step => ({ words: 'Breathe in', seconds, from: 0, to: 1 });
const breatheOut = (seconds: number): Step => ({ words: 'Breathe out', seconds, from: 1, to: 0 });
const hold = (seconds: number, at: number): Step => ({ words: 'Hold', seconds, from: at, to: at });

export const PATTERNS: Record<Plan['pattern'], { label: string; hint: string; steps: Step[] }> = {
  paced: {
    label: 'Paced breathing',
    hint: 'In for 5, out for 5. The gentlest, with no holding.',
    steps: [breatheIn(5), breatheOut(5)],
  },
  box: {
    label: 'Box breathing',
    hint: 'In, hold, out and hold, each for 4.',
    steps: [breatheIn(4), hold(4, 1), breatheOut(4), hold(4, 0)],
  },
  478: {
    label: '4-7-8 breathing',
    hint: 'In for 4, hold for 7, out for 8.',
    steps: [breatheIn(4), hold(7, 1), breatheOut(8)],
  },
};

export interface TimedStep extends Step {
  /** Seconds from the start of the session. */
  endsAt: number;
}

/** A session's steps. Time too short for a whole breath is left free, so that it never ends with one held. */
export function stepsOf({ pattern, minutes }: Plan): TimedStep[] {
  const total = minutes * 60;
  const steps: TimedStep[] = [];
  for (let endsAt = 0; endsAt < total;) {
    for (const step of PATTERNS[pattern].steps) steps.push({ ...step, endsAt: (endsAt += step.seconds) });
  }
  const emptied = steps.filter(({ to, endsAt }) => to === 0 && endsAt <= total);
  const guided = Math.max(...emptied.map(({ endsAt }) => endsAt));
  const rest = { words: 'Breathe as usual', seconds: total - guided, from: 0, to: 0, endsAt: total };
  return [...steps.filter(({ endsAt }) => endsAt <= guided), ...(guided < total ? [rest] : [])];
}
