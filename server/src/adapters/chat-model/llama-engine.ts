import {
  LlamaGrammarEvaluationState,
  resolveChatWrapper,
  type ChatHistoryItem,
  type GbnfJsonObjectSchema,
  type Token,
} from 'node-llama-cpp';
import type { Config } from '../../config';
import type { ChatModel, Prompt, Turn } from '../../ports/ai';
import { sharedLlama } from '../llama';
import { fitTurns } from './fit';

/** llama.cpp cannot be interrupted while it reads, so it is given the prompt a little at a time. */
const CHUNK_TOKENS = 64;
const ROOM_AFTER_PRELOAD = 256;
const NO_REASONING = {
  gemma4: { reasoning: false },
  jinjaTemplate: { reasoning: false },
  qwen: { thoughts: 'discourage' },
} as const;

/** One model and one conversation's state. It must be given one piece of work at a time. */
export type Engine = Pick<ChatModel, 'reply' | 'preload' | 'close'>;

function toHistoryItem({ role, text }: Turn): ChatHistoryItem {
  return role === 'user' ? { type: 'user', text } : { type: 'model', response: [text] };
}

export async function loadEngine(modelPath: string, config: Config, stop: AbortSignal): Promise<Engine> {
  const threads = config.CHAT_THREADS;
  const llama = await sharedLlama(threads);
  const model = await llama.loadModel({ modelPath, loadSignal: stop });
  const context = await model
    .createContext({
      contextSize: { min: 2048, max: config.CHAT_CONTEXT_TOKENS },
      threads,
      // Without it, a sliding-window model such as Gemma cannot go back to a shared prefix.
      swaFullCache: true,
    })
    .catch(async (error: unknown) => {
      await model.dispose();
      throw error;
    });
  const sequence = context.getSequence();
  const wrapper = resolveChatWrapper(model, { customWrapperSettings: NO_REASONING });

  /** The wrapper keeps users' text apart from its control tokens, so nobody can type the end of a turn. */
  function tokenize({ system, turns }: Prompt, room: number): Token[] {
    let tokens: Token[] = [];
    fitTurns(turns, (version) => {
      const chatHistory: ChatHistoryItem[] = [
        { type: 'system', text: system },
        ...version.map(toHistoryItem),
        { type: 'model', response: [] },
      ];
      tokens = wrapper.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
      return tokens.length + room < context.contextSize;
    });
    return tokens;
  }

  /** Leaves the state holding these tokens and no others: whatever differs, another user's words included, is erased. */
  async function* read(tokens: Token[], signal: AbortSignal): AsyncGenerator<string> {
    signal.throwIfAborted();
    await sequence.adaptStateToTokens(tokens, false);
    for (let at = sequence.nextTokenIndex; at < tokens.length; at += CHUNK_TOKENS) {
      await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(at, at + CHUNK_TOKENS));
      signal.throwIfAborted();
      yield '';
    }
  }

  return {
    async *reply({ maxTokens, temperature, schema, ...prompt }, signal) {
      const tokens = tokenize(prompt, maxTokens);
      const known = sequence.compareContextTokens(tokens.slice(0, -1)).firstDifferentIndex;
      // The last chunk is read in the same pass that picks the first word.
      const lastChunk = Math.max(known, tokens.length - CHUNK_TOKENS);
      yield* read(tokens.slice(0, lastChunk), signal);

      const grammar = schema && (await llama.createGrammarForJsonSchema(schema as GbnfJsonObjectSchema));
      const written: Token[] = [];
      let given = 0;
      for await (const token of sequence.evaluate(tokens.slice(lastChunk), {
        temperature,
        grammarEvaluationState: grammar && new LlamaGrammarEvaluationState({ model, grammar }),
      })) {
        signal.throwIfAborted();
        written.push(token);
        const text = model.detokenize(written.slice(given), false, written.slice(0, given));
        // A character can be spread over several tokens.
        const whole = !text.endsWith('\uFFFD');
        if (whole) given = written.length;
        yield whole ? text : '';
        if (written.length >= maxTokens) return;
      }
    },

    async preload({ system, turns }, signal) {
      const awaited: Turn = { role: 'user', text: '…' };
      const reading = read(tokenize({ system, turns: [...turns, awaited] }, ROOM_AFTER_PRELOAD), signal);
      while (!(await reading.next()).done);
    },

    close: () => model.dispose(),
  };
}
