import type { ReactNode } from 'react';

export function CheckInCard(): ReactNode {
  return null;
}
