import type { Focus } from '@grief/shared/contract/profile';
import type { Person } from '@grief/shared/records/person';
import useSWR from 'swr';

export interface Answers extends Pick<Person, 'name' | 'relationship' | 'deathDate'> {
  consent: boolean;
  displayName: string;
  adult: boolean | null;
  focus: Focus[];
}

export const UNANSWERED: Answers = {
  consent: false,
  displayName: '',
  adult: null,
  name: '',
  relationship: null,
  deathDate: null,
  focus: [],
};

/** Held in memory only, and for this user only, until the last question is answered. */
export function useAnswers(): [Answers, (given: Partial<Answers>) => void] {
  const { data = UNANSWERED, mutate } = useSWR<Answers>('onboarding', null);
  return [data, (given) => void mutate({ ...data, ...given }, { revalidate: false })];
}
