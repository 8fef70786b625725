import * as z from 'zod';

export const screeningSettings = {
  /** With `off`, nothing is downloaded and the phrase rules decide alone. */
  CRISIS_CLASSIFIER: z.stringbool('must be on or off').default(true),
};
