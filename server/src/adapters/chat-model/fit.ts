import type { Turn } from '../../ports/ai';

/** Keeps both ends, which is where people put what matters. */
function shorten({ role, text }: Turn, length: number): Turn {
  const letters = [...text];
  if (letters.length <= length) return { role, text };
  const half = Math.floor(length / 2);
  return { role, text: `${letters.slice(0, half).join('')} … ${letters.slice(-half).join('')}` };
}

function* everShorter(turns: Turn[]): Generator<Turn[]> {
  const [earlier, newest] = [turns.slice(0, -1), turns.slice(-1)];
  yield turns;
  for (let length = 2048; length >= 64; length /= 2)
    yield [...earlier.map((turn) => shorten(turn, length)), ...newest];
  for (let length = newest[0]?.text.length ?? 0; length >= 2; length *= 0.8)
    yield newest.map((turn) => shorten(turn, length));
}

/** The fullest version of a conversation that fits. Long earlier messages give way first, and the newest last. */
export function fitTurns(turns: Turn[], fits: (turns: Turn[]) => boolean): Turn[] {
  for (const version of everShorter(turns)) if (fits(version)) return version;
  throw new RangeError("The instructions and the reply alone overflow the model's context");
}
