import type { ReactNode } from 'react';

export function PurchaseWatcher(): ReactNode {
  return null;
}
