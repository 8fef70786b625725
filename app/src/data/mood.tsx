import { MOODS, type Mood } from '@grief/shared/records/writing';
import type { ReactNode } from 'react';
import type { Option } from '../ui/choice';
import { Tag } from '../ui/notice';

export const MOOD_OPTIONS = Object.entries(MOODS).map(([value, label]): Option<Mood> => ({
  value: Number(value) as Mood,
  label,
}));

/** Every mood has the same colour: a heavy day is not an error. */
export function MoodTag({ mood }: { mood: Mood }): ReactNode {
  return <Tag tone="primary" text={MOODS[mood]} />;
}
