import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';

const count = z.coerce.number('must be a number').int().min(1);

export const aiSettings = {
  /** Where downloaded models are kept. */
  MODEL_DIR: z.string().default(join(homedir(), '.cache', 'grief-support-companion')),
  /** A GGUF file, an `hf:` name or `off`. With CHAT_SERVER_URL, the model's name on that server. */
  CHAT_MODEL: z
    .string()
    .trim()
    .overwrite((name) => name.replace(/^off$/i, 'off'))
    .default('hf:google/gemma-4-E2B-it-qat-q4_0-gguf/gemma-4-E2B_q4_0-it.gguf'),
  /** The model's threads spin while they wait, so sharing a core with anything else slows them all. */
  CHAT_THREADS: count.default(Math.ceil(availableParallelism() / 2)),
  CHAT_CONTEXT_TOKENS: count.min(2048).default(8192),
  /** A llama.cpp, vLLM or Ollama server, in place of the built-in engine. Users' words never leave the machine. */
  CHAT_SERVER_URL: z
    .url({
      protocol: /^https?$/,
      hostname: /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/,
      error: 'must be on this machine, such as http://127.0.0.1:8080',
    })
    .optional(),
  CHAT_SERVER_SLOTS: count.default(4),
  CHAT_QUEUE_LENGTH: count.default(20),
  CHAT_QUEUE_SECONDS: count.max(600).default(300),
  /** How long the model may go without progress. */
  CHAT_TIMEOUT_SECONDS: count.max(600).default(30),
};
