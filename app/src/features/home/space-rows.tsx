import type { ReactNode } from 'react';

export function SpaceRows(): ReactNode {
  return null;
}
