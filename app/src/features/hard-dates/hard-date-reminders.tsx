import type { ReactNode } from 'react';

export function HardDateReminders(): ReactNode {
  return null;
}
