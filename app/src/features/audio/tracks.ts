import type { AudioTrack } from '@grief/shared/contract/audio';
import type { Profile } from '@grief/shared/contract/profile';
import { useEffect } from 'react';
import { useServerData, type ServerData } from '../../data/use-server-data';
import { useProfile } from '../../data/user-data';
import type { Destination } from '../../routes';

export const PAYWALL: Destination = { screen: 'Paywall', params: { reason: 'audio' } };

export function useTracks(): ServerData<AudioTrack[]> {
  const tracks = useServerData('audio', (api) => api.audio.list());
  const { data, mutate } = tracks;
  const justUnlocked = useProfile().premium && data?.some(({ url }) => url === null);
  useEffect(() => {
    if (justUnlocked) void mutate();
  }, [justUnlocked, mutate]);
  return tracks;
}

export function isLocked(track: AudioTrack, profile: Profile): boolean {
  return track.url === null || (track.premium && !profile.premium);
}

export function lengthOf({ durationSec }: AudioTrack): string {
  return `${Math.round(durationSec / 60)} minutes`;
}

export function sizeOf(tracks: AudioTrack[]): string {
  return `${(tracks.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) / 1e6).toFixed(1)} MB`;
}
