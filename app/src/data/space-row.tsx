import type { Space } from '@grief/shared/contract/spaces';
import type { ReactNode } from 'react';
import { Row } from '../ui/card';
import type { Action } from '../ui/tappable';
import { counted } from './counted';
import { Portrait } from './portrait';

export function SpaceRow({ space, ...action }: Action & { space: Space }): ReactNode {
  const others = space.members.length - 1;
  const company = `You and ${counted(others, 'other')}`;
  return (
    <Row
      {...action}
      tone="memory"
      title={space.title}
      titleVariant="name"
      hint={others === 0 ? 'Only you so far' : company}
      leading={<Portrait name={space.name} photoId={space.photoId} />}
    />
  );
}
