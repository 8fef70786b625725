import { oneAtATime } from '@grief/shared/in-turn';
import type { Config } from '../../config';
import { sharedLlama } from '../llama';
import { encoderFile, type EncoderSource, type OnProgress } from './encoder-file';

/** Half-way up, a language model holds most of what a text means. Changing this calls for `npm run train:crisis`. */
export const SMOLLM3: EncoderSource = {
  repository:
    'https://huggingface.co/HuggingFaceTB/SmolLM3-3B/resolve/fcdab600285a1a9288ed2b08a38e2499bb9cca79',
  weights: 'model-00001-of-00002.safetensors',
  layers: 17,
  sha256: '7a94d30fced1ebf61c599d9b32bdceba54136b26299f423fb578da3f575aa403',
};

/** The question is never answered, but it turns the model's mind to risk. Changing it calls for training too. */
export const framed = (passage: string): string => `Message: "${passage}"\nIs the writer suicidal?`;

/** Room for the frame and 300 characters of four bytes, since a rare character takes a token for each byte. */
const MOST_TOKENS = 1280;

export interface Encoder {
  /** One passage at a time, in the order asked, so that a long message does not hold up a short one. */
  read(passage: string, signal?: AbortSignal): Promise<readonly number[]>;
  close(): Promise<void>;
}

interface Options {
  source?: EncoderSource;
  onProgress?: OnProgress;
}

/** Fetches the encoder if need be. llama.cpp runs it off the main thread. */
export async function loadEncoder(
  { MODEL_DIR, CHAT_THREADS: threads }: Pick<Config, 'MODEL_DIR' | 'CHAT_THREADS'>,
  { source = SMOLLM3, onProgress }: Options = {},
): Promise<Encoder> {
  const modelPath = await encoderFile(source, MODEL_DIR, onProgress);
  // The weights are rearranged for the processor as they load, so mapping the file would hold them twice.
  const model = await (await sharedLlama(threads)).loadModel({ modelPath, useMmap: false });
  const context = await model.createEmbeddingContext({
    contextSize: MOST_TOKENS,
    batchSize: MOST_TOKENS,
    threads,
  });
  const inTurn = oneAtATime();

  return {
    read: (passage, signal) =>
      inTurn(async () => {
        signal?.throwIfAborted();
        return (await context.getEmbeddingFor(model.tokenize(framed(passage)))).vector;
      }),
    close: () => inTurn(() => model.dispose()),
  };
}
