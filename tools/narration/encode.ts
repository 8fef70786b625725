import { spawnSync } from 'node:child_process';
import { SAMPLE_RATE } from './voice';

const TARGET_LUFS = -20;
const PEAK = 0.79; // -2 dB, which leaves room for the encoder's overshoot.

function ffmpeg(samples: Buffer, output: string[]): string {
  const input = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', '-'];
  const run = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...input, ...output], {
    input: samples,
  });
  if (run.status === null) throw new Error('Could not run ffmpeg. Is it installed?', { cause: run.error });
  if (run.status !== 0) throw new Error(String(run.stderr));
  return String(run.stderr);
}

function loudness(samples: Buffer): number {
  const report = ffmpeg(samples, ['-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  return Number(/I:\s+(\S+) LUFS/.exec(report)?.[1]);
}

/**
 * Writes an MP3, which every phone and browser plays, at a constant bit rate, which makes seeking exact.
 * One gain serves the whole recording: a moving one would swell during the long pauses.
 */
export function encode(samples: Buffer, file: string): void {
  const gain = TARGET_LUFS - loudness(samples);
  ffmpeg(samples, [
    ...['-af', `volume=${gain}dB,alimiter=limit=${PEAK}:level=false`],
    ...['-c:a', 'libmp3lame', '-b:a', '56k'],
    ...['-metadata', 'comment=Synthetic voice (Kokoro-82M)'],
    file,
  ]);
}
