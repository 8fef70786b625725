import type { Article } from '@grief/shared/contract/articles';

export type Shelf = Article['stage'] | NonNullable<Article['category']>;

/** The headings that articles stand under, in the order shown. */
export const SHELVES: Record<Shelf, string> = {
  early: 'The first days and weeks',
  middle: 'The months that follow',
  later: 'Later on',
  any: 'At any time',
  feelings: 'Feelings',
  'daily-life': 'Daily life',
  'other-people': 'Other people',
  remembering: 'Remembering',
};

export function shelfOf({ category, stage }: Article): Shelf {
  return category ?? stage;
}

export function readingTime({ minutes }: Article): string {
  return `${minutes}-minute read`;
}
