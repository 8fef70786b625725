import type { ReactNode } from 'react';

export function UploadRunner(): ReactNode {
  return null;
}
