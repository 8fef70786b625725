import { expect, test } from 'vitest';
import { stepsOf } from '../../app/src/features/breathing/patterns';

test.each([
  ['box', 'Breathe in 4, Hold 4, Breathe out 4, Hold 4, Breathe in 4'],
  ['478', 'Breathe in 4, Hold 7, Breathe out 8, Breathe in 4, Hold 7'],
  ['paced', 'Breathe in 5, Breathe out 5, Breathe in 5, Breathe out 5, Breathe in 5'],
])(
  '%s keeps its counts, fills the time exactly, and never ends with a breath held in',
  (pattern, opening) => {
    for (const minutes of [1, 3, 5]) {
      const steps = stepsOf({ pattern, minutes });
      const told = steps.map(({ words, seconds }) => `${words} ${seconds}`);
      expect(told.slice(0, 5).join(', ')).toBe(opening);
      expect(steps.at(-1)).toMatchObject({ endsAt: minutes * 60, to: 0 });
      steps.slice(1).forEach(({ from, endsAt, seconds }, index) => {
        expect(steps[index]).toMatchObject({ to: from, endsAt: endsAt - seconds });
      });
    }
  },
);
