import type { Tensor } from './gguf';

interface Vocabulary {
  /** Each token's number. */
  vocab: Record<string, number>;
  merges: [string, string][];
}
type Index = Record<string, { shape: number[]; data_offsets: [number, number] }>;

/** There are many requests, so one dropped connection is not allowed to waste the rest. */
async function download(url: string, range?: string, triesLeft = 2): Promise<ArrayBuffer> {
  try {
    const response = await fetch(url, { headers: range ? { range } : {} });
    if (response.status === (range ? 206 : 200)) return await response.arrayBuffer();
    await response.body?.cancel();
    throw new Error(`${url} answered ${response.status}`);
  } catch (error) {
    if (triesLeft === 0) throw error;
    return download(url, range, triesLeft - 1);
  }
}

const parse = <T>(json: ArrayBuffer): T => JSON.parse(Buffer.from(json).toString());

/** The ordinary tokens of a byte-pair vocabulary. Control tokens are left out, so no message can spell one. */
export async function fetchVocabulary(repository: string): Promise<Vocabulary> {
  return parse<{ model: Vocabulary }>(await download(`${repository}/tokenizer.json`)).model;
}

/** Finds bfloat16 tensors in a safetensors file. Only those that are read are downloaded. */
export async function openWeights(url: string): Promise<(name: string) => Omit<Tensor, 'name'>> {
  const bytes = (from: number, to: number): Promise<ArrayBuffer> => download(url, `bytes=${from}-${to - 1}`);
  const start = 8 + Number(new DataView(await bytes(0, 8)).getBigUint64(0, true));
  const index = parse<Index>(await bytes(8, start));

  return (name) => {
    const entry = index[name];
    if (!entry) throw new Error(`${url} has no tensor called ${name}`);
    const [from, to] = entry.data_offsets;
    return { shape: entry.shape, read: async () => new Uint16Array(await bytes(start + from, start + to)) };
  };
}
