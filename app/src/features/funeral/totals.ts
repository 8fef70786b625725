import type { Cost, Plan } from '@grief/shared/contract/funeral';
import { formatMoney } from './money';

interface Totals {
  /** Actual costs, and quotes where there is no bill yet. */
  expected: number;
  billed: number;
  payers: { name: string; paid: number; repaid: number }[];
}

export function amountOf({ quote, actual }: Cost): number | null {
  return actual ?? quote;
}

function sum(costs: Cost[]): number {
  return costs.reduce((total, cost) => total + (amountOf(cost) ?? 0), 0);
}

export function totalsOf(costs: Cost[]): Totals {
  const payers = new Map<string, Totals['payers'][number]>();
  for (const cost of costs.filter(({ paidBy }) => paidBy)) {
    const payer = payers.get(cost.paidBy.toLowerCase()) ?? { name: cost.paidBy, paid: 0, repaid: 0 };
    payer.paid += amountOf(cost) ?? 0;
    if (cost.repaid) payer.repaid += amountOf(cost) ?? 0;
    payers.set(cost.paidBy.toLowerCase(), payer);
  }
  return {
    expected: sum(costs),
    billed: sum(costs.filter(({ actual }) => actual !== null)),
    payers: [...payers.values()],
  };
}

export function againstBudget(expected: number, { budget, currency }: Plan): string | undefined {
  if (budget === null) return undefined;
  const gap = formatMoney(Math.abs(budget - expected), currency);
  return `${gap} ${expected > budget ? 'over' : 'left of'} the ${formatMoney(budget, currency)} budget`;
}
