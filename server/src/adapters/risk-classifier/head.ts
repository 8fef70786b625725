import type { AtRisk } from '../../ports/screening';

type Reading = readonly number[];

interface Unit {
  weights: number[];
  bias: number;
  /** What it adds to the score for each step that it is above zero. */
  effect: number;
}

interface Network {
  units: Unit[];
  bias: number;
}

/** Two one-layer networks over the encoder's reading of a passage. `npm run train:crisis` writes them. */
export interface Head {
  /** Whether anybody is at risk. The chosen threshold is part of its bias. */
  atRisk: Network;
  /** A score between this and zero is too low for the card, and high enough to ask about. */
  unsureFrom: number;
  someoneElse: Network;
}

function activity({ weights, bias }: Unit, reading: Reading): number {
  return Math.max(
    0,
    weights.reduce((sum, weight, at) => sum + weight * (reading[at] as number), bias),
  );
}

export function score({ units, bias }: Network, reading: Reading): number {
  return units.reduce((sum, unit) => sum + unit.effect * activity(unit, reading), bias);
}

/** Each passage is another chance of a false alarm, so those of a long message must be clearer. */
export function allowanceFor(passages: number): number {
  return Math.log(passages);
}

export function judge(head: Head, reading: Reading, passages: number): AtRisk {
  const risk = score(head.atRisk, reading) - allowanceFor(passages);
  if (risk > 0) return score(head.someoneElse, reading) > 0 ? 'someoneElse' : 'writer';
  return risk > head.unsureFrom ? 'unsure' : 'nobody';
}
