import type { Hint } from '@grief/shared/contract/spaces';
import { useEffect, useEffectEvent } from 'react';
import { createSignal } from './signal';

/** Null means that the device has just connected, so anything may have changed. */
export type News = Hint | null;

const latest = createSignal<News>(null);

export const spreadNews = latest.set;

/** Whether a `useServerData` key should be fetched again. One that starts `spaces/ID/TOPIC` follows that topic. */
export function isStale(key: string, news: News): boolean {
  if (news === null) return key.startsWith('spaces');
  const space = `spaces/${news.spaceId}`;
  // Who is in a space, and as what, bears on everything in it.
  if (news.topic === 'members') return key === 'spaces' || key.startsWith(space);
  if (news.topic === 'details') return key === 'spaces' || key === space;
  return key.startsWith(`${space}/${news.topic}`);
}

/** Hears of changes in the user's spaces, for work that is more than fetching a key again. */
export function useHints(hear: (news: News) => void): void {
  const onNews = useEffectEvent(() => hear(latest.get()));
  useEffect(() => latest.subscribe(() => onNews()), []);
}
