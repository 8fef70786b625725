import type { ReactNode } from 'react';

export function DailyReminder(): ReactNode {
  return null;
}
