import { oneAtATime } from '@grief/shared/in-turn';
import { encoderFile, type EncoderSource } from './encoder-file';

/** Changing this or the question calls for `npm run train:crisis`. */
export const FLAN_T5: EncoderSource = {
  repository: 'https://huggingface.co/google/flan-t5-base/resolve/7bcac572ce56db69c1ea7c8af255c5d7c9672fc2',
  layers: 10,
  sha256: '60fb6cd96d8c3eab1108ee88d7fd38d4413d17062e8d96a6fae48ecf44e98a39',
};

/** The model was tuned to follow instructions, so it reads a passage with this in mind. */
export const QUESTION = 'Is the writer suicidal?';

const MOST_TOKENS = 512;

export interface Encoder {
  /** One passage at a time, in the order asked, so that a long message does not hold up a short one. */
  read(passage: string, signal?: AbortSignal): Promise<readonly number[]>;
  close(): Promise<void>;
}

interface Options {
  source?: EncoderSource;
  /** llama.cpp's threads spin while they wait for each other, so beside the chat model one is safest. */
  threads?: number;
}

/** Fetches the encoder into `folder` if need be. llama.cpp runs it off the main thread. */
export async function loadEncoder(
  folder: string,
  { source = FLAN_T5, threads = 1 }: Options = {},
): Promise<Encoder> {
  const modelPath = await encoderFile(source, folder);
  // Loaded here, so that the server starts listening without waiting for the library.
  const { getLlama, LlamaLogLevel } = await import('node-llama-cpp');
  const llama = await getLlama({ build: 'never', maxThreads: threads, logLevel: LlamaLogLevel.error });
  // T5 overflows the half-precision arithmetic of GPUs.
  const model = await llama.loadModel({ modelPath, gpuLayers: 0 });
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
        return (await context.getEmbeddingFor(model.tokenize(` ${passage} ${QUESTION}`))).vector;
      }),
    close: () => inTurn(() => model.dispose()),
  };
}
