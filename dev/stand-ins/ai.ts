import { setTimeout as sleep } from 'node:timers/promises';
import { aiAdapters } from '@grief/server/adapters/ai';
import type { Config } from '@grief/server/config';
import type { AiPorts, ChatModel } from '@grief/server/ports/ai';
import type { Logger } from 'pino';

const WHY = {
  starting: 'The real model is still being fetched or loaded, and will answer once it is ready.',
  unavailable: 'No model is loaded, so see the terminal and the CHAT_MODEL setting.',
};

async function* standInReply(state: keyof typeof WHY, signal: AbortSignal): AsyncGenerator<string> {
  for (const word of `This is a development stand-in, not the AI. ${WHY[state]}`.split(/(?= )/)) {
    await sleep(20, null, { signal });
    yield word;
  }
}

/** The real model, with a stand-in that says what it is for as long as the real one is absent. */
export function devAiPorts(config: Config, log: Logger): AiPorts {
  const real = aiAdapters(config, log).chatModel;
  const chatModel: ChatModel = {
    state: () => 'ready',
    slots: real?.slots ?? 1,
    reply(request, signal) {
      if (!real) return standInReply('unavailable', signal);
      const state = real.state();
      return state === 'ready' ? real.reply(request, signal) : standInReply(state, signal);
    },
    preload: async (prompt, signal) => real?.preload(prompt, signal),
    close: async () => real?.close(),
  };
  return { chatModel };
}
