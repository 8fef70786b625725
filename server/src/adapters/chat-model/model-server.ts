import * as z from 'zod';
import type { Config } from '../../config';
import type { ChatModel, ModelRequest, Turn } from '../../ports/ai';
import { fitTurns } from './fit';

const Chunk = z.object({
  choices: z.array(z.object({ delta: z.object({ content: z.string().nullish() }) })),
});

/** These servers share no way to count tokens, so this errs on the high side. */
function estimateTokens(texts: string[]): number {
  const beyondAscii = (text: string): number => Buffer.byteLength(text) - text.length;
  return texts.reduce((sum, text) => sum + text.length / 3 + beyondAscii(text) / 2 + 12, 100);
}

async function* linesOf({ body }: Response): AsyncGenerator<string> {
  let rest = '';
  for await (const text of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    const lines = (rest + text).split(/\r?\n/);
    rest = lines.pop() ?? '';
    yield* lines;
  }
}

/** A llama.cpp, vLLM or Ollama server, through the chat completions API that all three speak. */
export function modelServer(url: string, config: Config): ChatModel {
  async function* reply(request: ModelRequest, signal: AbortSignal): AsyncGenerator<string> {
    const { system, maxTokens, temperature, schema } = request;
    const fits = (turns: Turn[]): boolean =>
      estimateTokens([system, ...turns.map(({ text }) => text)]) + maxTokens < config.CHAT_CONTEXT_TOKENS;
    const response = await fetch(new URL('/v1/chat/completions', url), {
      method: 'POST',
      signal,
      // A redirect could carry users' words off this machine.
      redirect: 'error',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        model: config.CHAT_MODEL,
        messages: [
          { role: 'system', content: system },
          ...fitTurns(request.turns, fits).map(({ role, text }) => ({ role, content: text })),
        ],
        stream: true,
        max_tokens: maxTokens,
        temperature,
        chat_template_kwargs: { enable_thinking: false },
        response_format: schema && { type: 'json_schema', json_schema: { name: 'answer', schema } },
      }),
    });
    if (!response.ok) throw Object.assign(new Error('The model server refused'), { code: response.status });

    for await (const line of linesOf(response)) {
      const data = line.match(/^data: ?(.+)/s)?.[1];
      if (data === '[DONE]') return;
      if (data) yield Chunk.parse(JSON.parse(data)).choices[0]?.delta.content ?? '';
    }
    throw new Error('The model server stopped part-way');
  }

  return {
    state: () => 'ready',
    slots: config.CHAT_SERVER_SLOTS,
    reply,
    // The server keeps its own cache of prompts.
    preload: async () => {},
    close: async () => {},
  };
}
