import { homedir } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';

export const aiSettings = {
  /** Where downloaded models are kept. */
  MODEL_DIR: z.string().default(join(homedir(), '.cache', 'grief-support-companion')),
};
