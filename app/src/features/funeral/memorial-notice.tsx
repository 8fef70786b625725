import type { ReactNode } from 'react';
import { useToday } from '../../data/locale';
import { useMemorial } from '../../data/memorial';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { Planning } from './planning';

/** Moving the service does not change the published page, and mourners go by that. */
export function MemorialNotice({ space: { id: spaceId }, plan: { date } }: Planning): ReactNode {
  const today = useToday();
  const { data: memorial } = useMemorial(spaceId);
  if (!memorial?.contradictsPlan || !date || date < today) return null;
  return (
    <Notice text="The memorial page is telling visitors a different day or time.">
      <Button label="Go to the memorial page" to={{ screen: 'Memorial', params: { spaceId } }} />
    </Notice>
  );
}
