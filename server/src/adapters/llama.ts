import type { Llama } from 'node-llama-cpp';

let loading: Promise<Llama> | undefined;

/**
 * One engine for the chat model and the crisis classifier, so that they share `maxThreads` between them. Threads
 * spin while they wait for each other, and more of them than there are free cores would slow both many times over.
 */
export function sharedLlama(maxThreads: number): Promise<Llama> {
  // Imported here, so that the server starts listening without waiting for the library.
  return (loading ??= import('node-llama-cpp').then(({ getLlama, LlamaLogLevel }) =>
    getLlama({ build: 'never', maxThreads, logLevel: LlamaLogLevel.error }),
  ));
}
