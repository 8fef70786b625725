import { newId } from '@grief/shared/ids';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import type { AudioAbilities, Playback, Recording } from '../abilities/audio';
import { SeekBar } from './seek-bar';

// The lock screen shows its controls only for a player that does not mix with others.
const MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' } as const;

function stateOf(status: AudioStatus, wanted: boolean): Playback['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  // Android says `paused` until the first sound, however long that takes to load.
  if (status.isBuffering && wanted) return 'waiting';
  // On iOS `playing` is also false while it waits for the network.
  if (status.timeControlStatus === 'paused') return 'paused';
  return status.isBuffering ? 'waiting' : 'playing';
}

/** The system plays only from an address, so a download is copied out of the database while it is open. */
function addressOf(source: Recording['source']): { uri: string; copy?: File } {
  if (typeof source === 'string') return { uri: source };
  const copy = new File(Paths.cache, `${newId()}.mp3`);
  copy.create();
  copy.write(source);
  return { uri: copy.uri, copy };
}

export const audioAbilities: AudioAbilities = {
  SeekBar,
  openPlayer({ source, title, artist }, onChange) {
    const { uri, copy } = addressOf(source);
    const player = createAudioPlayer({ uri });
    // Setting the mode takes a moment, in which the user may pause or leave.
    let wanted = false;
    const listening = player.addListener('playbackStatusUpdate', (status) =>
      onChange({ state: stateOf(status, wanted), positionSec: status.currentTime }),
    );

    async function start(): Promise<void> {
      await setAudioModeAsync(MODE);
      if (!wanted) return;
      // Without this, Android also stops the sound after a few minutes in the background.
      player.setActiveForLockScreen(
        true,
        { title, artist },
        { showSeekBackward: true, showSeekForward: true },
      );
      player.play();
    }

    return {
      play() {
        wanted = true;
        start().catch(() => wanted && onChange({ state: 'failed', positionSec: player.currentTime }));
      },
      pause() {
        wanted = false;
        player.pause();
      },
      seek: (seconds) => void player.seekTo(seconds, 0, 0),
      close() {
        wanted = false;
        listening.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
        if (copy?.exists) copy.delete();
      },
    };
  },
};
