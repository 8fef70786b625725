import type { ReactNode } from 'react';

export function HardDateCard(): ReactNode {
  return null;
}
