import type { ComponentType } from 'react';

export interface Playback {
  /** `waiting` is playing, but held up by the connection. */
  state: 'paused' | 'waiting' | 'playing' | 'ended' | 'failed';
  positionSec: number;
}

export interface Recording {
  title: string;
  /** Shown under the title on the lock screen. */
  artist: string;
  /** An MP3's address, or the file itself. */
  source: string | Uint8Array<ArrayBuffer>;
}

export interface Player {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  /** Stops it for good. Nothing is reported afterwards. */
  close(): void;
}

export interface SeekBarProps {
  label: string;
  /** The position in words, for screen readers. */
  spokenValue: string;
  value: number;
  max: number;
  onSeek(value: number): void;
}

export interface AudioAbilities {
  /** Silent until `play`. It goes on when the screen locks, with the system's own controls. */
  openPlayer(recording: Recording, onChange: (playback: Playback) => void): Player;
  SeekBar: ComponentType<SeekBarProps>;
}
