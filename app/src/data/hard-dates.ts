import { listOccasions, type Occasion } from '@grief/shared/hard-dates';
import { derivedId } from '@grief/shared/ids';
import type { HardDateChoices } from '@grief/shared/records/hard-date';
import { useToday } from './locale';
import { usePeople } from './people';
import { useRecords } from './records/hooks';
import { useProfile, useUserData } from './user-data';

/** How long before a hard date it is first mentioned. */
export const DAYS_AHEAD = 4;

interface HardDates extends HardDateChoices {
  occasions: Occasion[];
  /** Those to come that the user has asked to be prepared for. None unless they have opted in. */
  wanted: (Occasion & { day: string })[];
  choose(change: Partial<HardDateChoices>): Promise<unknown>;
}

/** Undefined while the device reads them. */
export function useHardDates(): HardDates | undefined {
  const user = useProfile();
  const { records } = useUserData();
  const today = useToday();
  const [people, added, saved] = [usePeople(), useRecords('hardDate'), useRecords('hardDateChoices')];
  if (!people || !added || !saved) return undefined;

  const choices = saved[0] ?? {
    id: derivedId(user.id, 'hard dates'),
    revs: [],
    data: { on: false, leftOut: [] as string[] },
  };
  const { on, leftOut } = choices.data;
  const occasions = listOccasions(people, added, today);
  return {
    on,
    leftOut,
    occasions,
    wanted: occasions.flatMap(({ day, ...occasion }) =>
      on && day && !leftOut.includes(occasion.key) ? { ...occasion, day } : [],
    ),
    choose: (change) => records.save('hardDateChoices', choices, { ...choices.data, ...change }),
  };
}
