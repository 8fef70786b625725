import type { ReactNode } from 'react';

export const DepartingDocuments: (props: { spaceId: string; userId: string }) => ReactNode = () => null;
