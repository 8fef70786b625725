import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Playback, Player, Recording } from '../../device/abilities/audio';
import { useDevice } from '../../device/context';

/** Plays one recording for as long as the screen is open. Nothing is fetched or heard before `play`. */
export function usePlayer(recording: Recording, durationSec: number): Playback & Omit<Player, 'close'> {
  const { openPlayer } = useDevice();
  const navigation = useNavigation();
  const [{ state, positionSec }, setPlayback] = useState<Playback>({ state: 'paused', positionSec: 0 });
  const open = useRef<{ player: Player; source: Recording['source'] }>(null);

  useEffect(() => () => open.current?.player.close(), []);
  // Someone who has gone to Help should not have a voice behind it that they cannot stop.
  useEffect(() => navigation.addListener('blur', () => open.current?.player.pause()), [navigation]);

  function close(): void {
    open.current?.player.close();
    open.current = null;
  }

  function fail(): void {
    close();
    // A failed player may have lost its place, which the next try needs.
    setPlayback((last) => ({ ...last, state: 'failed' }));
  }

  function onChange(playback: Playback): void {
    if (playback.state === 'failed') return fail();
    if (playback.state !== 'ended') return setPlayback(playback);
    close();
    setPlayback({ state: 'ended', positionSec: durationSec });
  }

  function reopen(): Player {
    close();
    const player = openPlayer(recording, onChange);
    open.current = { player, source: recording.source };
    const from = positionSec < durationSec ? positionSec : 0;
    if (from > 0) player.seek(from);
    setPlayback({ state: 'waiting', positionSec: from });
    return player;
  }

  return {
    state,
    positionSec: Math.min(positionSec, durationSec),
    play() {
      try {
        // The source changes when a download arrives or is removed.
        (open.current?.source === recording.source ? open.current.player : reopen()).play();
      } catch {
        fail();
      }
    },
    pause() {
      open.current?.player.pause();
      setPlayback({ state: 'paused', positionSec });
    },
    seek(seconds) {
      const to = Math.min(Math.max(seconds, 0), durationSec);
      open.current?.player.seek(to);
      setPlayback({ state: state === 'ended' ? 'paused' : state, positionSec: to });
    },
  };
}
