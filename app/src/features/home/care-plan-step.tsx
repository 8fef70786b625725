import type { ReactNode } from 'react';

export function CarePlanStep(): ReactNode {
  return null;
}
