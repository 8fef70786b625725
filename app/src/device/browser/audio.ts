import type { AudioAbilities, Playback } from '../abilities/audio';
import { SeekBar } from './seek-bar';

const EVENTS = ['play', 'playing', 'waiting', 'pause', 'timeupdate', 'ended', 'error'];

function stateOf(media: HTMLAudioElement): Playback['state'] {
  if (media.error) return 'failed';
  if (media.ended) return 'ended';
  if (media.paused) return 'paused';
  return media.readyState < media.HAVE_FUTURE_DATA ? 'waiting' : 'playing';
}

export const audioAbilities: AudioAbilities = {
  SeekBar,
  openPlayer({ source, title, artist }, onChange) {
    const url =
      typeof source === 'string' ? source : URL.createObjectURL(new Blob([source], { type: 'audio/mpeg' }));
    const media = document.body.appendChild(new Audio(url));
    const report = (): void => {
      if (media.isConnected) onChange({ state: stateOf(media), positionSec: media.currentTime });
    };
    for (const event of EVENTS) media.addEventListener(event, report);
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist });

    return {
      // Pausing before it has started rejects too, so the element's own state says what happened.
      play: () => void media.play().catch(report),
      pause: () => media.pause(),
      seek: (seconds) => void (media.currentTime = seconds),
      close() {
        media.remove();
        media.removeAttribute('src');
        media.load();
        URL.revokeObjectURL(url);
        navigator.mediaSession.metadata = null;
      },
    };
  },
};
