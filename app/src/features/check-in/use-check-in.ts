import { CheckIn, checkInId, type Mood } from '@grief/shared/records/writing';
import { useState } from 'react';
import { checked, PlainError } from '../../data/api';
import { CHECK_IN_PROMPTS, promptFor } from '../../data/prompts';
import { useRecords } from '../../data/records/hooks';
import type { Saved } from '../../data/records/shelf';
import { useKept } from '../../data/use-kept';
import { useProfile, useUserData } from '../../data/user-data';

/** `revs` is the saved check-in that the form began from, so that a note it never showed is not overwritten. */
type Answers = Omit<CheckIn, 'mood'> & { mood: Mood | null; revs: string[] };

interface CheckInForm {
  answers: Answers;
  change(fields: Partial<Answers>): void;
  save(): Promise<CheckIn>;
}

/**
 * Until it is touched the form follows the calendar and other devices. From then on it is kept, with the day
 * that it was begun on, until it is saved. One left over from an earlier day comes back only for its note.
 */
export function useCheckIn(today: string): CheckInForm | undefined {
  const { id: userId } = useProfile();
  const { records } = useUserData();
  const checkIns = useRecords('checkIn');
  const [kept, keep, loaded] = useKept<Answers>('check-in');
  const [earliest, setEarliest] = useState(today);
  if (!checkIns || !loaded) return undefined;

  const savedOn = (day: string): Saved<'checkIn'> | undefined =>
    checkIns.find(({ data }) => data.date === day);
  const hasNewNote = ({ date, note }: Answers): boolean =>
    !(savedOn(date)?.data.note ?? '').includes(note.trim());
  const begun = kept && (kept.date >= earliest || hasNewNote(kept)) ? kept : undefined;
  const saved = savedOn(today);
  const promptId = promptFor(today, CHECK_IN_PROMPTS).id;
  const blank = { date: today, mood: null, emotions: [], note: '', promptId };
  const answers = begun ?? { ...blank, ...saved?.data, revs: saved?.revs ?? [] };

  return {
    answers,
    change(fields) {
      if (answers.date < earliest) setEarliest(answers.date);
      keep({ ...answers, ...fields });
    },
    async save() {
      if (!answers.mood) throw new PlainError('Please choose how heavy or light the day feels, at the top.');
      const checkIn = checked(CheckIn, answers);
      await records.save('checkIn', { id: checkInId(userId, checkIn.date), revs: answers.revs }, checkIn);
      keep(undefined);
      return checkIn;
    },
  };
}
