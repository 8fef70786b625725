import { daysBetween } from '@grief/shared/dates';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useChecklist } from '../../data/checklist';
import { useToday } from '../../data/locale';
import { Row } from '../../ui/card';
import { IconBadge } from '../../ui/icon';

const FIRST_WEEKS_DAYS = 28;

export function ChecklistRow(): ReactNode {
  return (
    <Row
      title="What do I do now?"
      hint="The next few steps, and what can wait"
      leading={<IconBadge glyph={ListChecks} />}
      to={{ screen: 'Checklist' }}
    />
  );
}

/** The checklist leads Home in the first weeks after a death. */
export function FirstSteps(): ReactNode {
  const checklist = useChecklist();
  const today = useToday();
  const died = checklist?.person?.data.deathDate ?? checklist?.answers?.days.death;
  if (!died || daysBetween(died, today) > FIRST_WEEKS_DAYS || checklist?.answers?.hiddenFromHome) return null;
  return <ChecklistRow />;
}
