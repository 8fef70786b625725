import type { ReactNode } from 'react';

export function KeyGranter(): ReactNode {
  return null;
}
