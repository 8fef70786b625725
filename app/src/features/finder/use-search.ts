import { USUAL_KM, type Findings, type ListingKind, type Place } from '@grief/shared/contract/finder';
import type { Point } from '@grief/shared/distance';
import { useState } from 'react';
import useSWR from 'swr';
import { messageOf } from '../../data/api';
import { useApi, useOnline } from '../../data/app-services';
import { useRegion } from '../../data/region';

export interface Query {
  /** Typed words, the device's position, or one of the other places that the words might have meant. */
  near: string | Point | Place;
  radiusKm: number;
  kind?: ListingKind;
}

export interface Answer extends Findings {
  query: Query;
}

interface Searching {
  answer: Answer | undefined;
  busy: boolean;
  error: string | undefined;
  searchNear(near: Query['near']): void;
  refine(change: Partial<Query>): void;
}

/** A hundred metres is close enough, and says less about where someone lives. */
function roughly({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Searches are held in memory only: no place is stored on the device or shown in its address bar. */
export function useSearch(): Searching {
  const api = useApi();
  const online = useOnline();
  const [region] = useRegion();
  const [asked, setAsked] = useState<{ query: Query; at: number }>();

  async function search({ query }: { query: Query }): Promise<Answer> {
    const { near, ...wanted } = query;
    const where = typeof near === 'string' ? { place: near } : roughly(near);
    const findings = await api.finder.search({ ...where, ...wanted, country: region ?? undefined });
    return { ...findings, query, place: typeof near === 'object' && 'name' in near ? near : findings.place };
  }

  const { data, error, isLoading } = useSWR(asked, search, {
    keepPreviousData: true,
    revalidateOnFocus: false,
    shouldRetryOnError: false,
  });
  const ask = (query: Query): void => setAsked({ query, at: Date.now() });
  return {
    answer: data,
    busy: isLoading,
    error: error && messageOf(error, online),
    searchNear: (near) => ask({ near, radiusKm: USUAL_KM }),
    refine: (change) => data && ask({ ...data.query, ...change }),
  };
}
