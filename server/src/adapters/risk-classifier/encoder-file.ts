import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flag, gguf, real, signed, whole, words, type Metadata, type Tensor } from './gguf';
import { fetchVocabulary, openWeights } from './hub';

/** The first layers of a T5 model's encoder. */
export interface EncoderSource {
  /** The address under which one revision's files are found. */
  repository: string;
  layers: number;
  /** Of the file that is made from it. */
  sha256: string;
}

/** llama.cpp's name for each tensor of a layer, and the publisher's. */
const LAYER = {
  attn_norm: '0.layer_norm',
  attn_q: '0.SelfAttention.q',
  attn_k: '0.SelfAttention.k',
  attn_v: '0.SelfAttention.v',
  attn_o: '0.SelfAttention.o',
  ffn_norm: '1.layer_norm',
  ffn_gate: '1.DenseReluDense.wi_0',
  ffn_up: '1.DenseReluDense.wi_1',
  ffn_down: '1.DenseReluDense.wo',
};
const MEAN_POOLING = 1;
/** The vocabulary begins with two control tokens and the unknown one. The rest are of type 1, ordinary. */
const FIRST_TOKEN_TYPES = [3, 3, 2];

async function convert({ repository, layers }: EncoderSource): Promise<AsyncIterable<Buffer>> {
  const [vocabulary, find] = await Promise.all([fetchVocabulary(repository), openWeights(repository)]);
  const tensor = (name: string, from: string): Tensor => ({
    ...find(`${from}.weight`),
    name: `${name}.weight`,
  });
  const inLayer = (layer: number, name: string, from: string): Tensor =>
    tensor(`enc.blk.${layer}.${name}`, `encoder.block.${layer}.layer.${from}`);

  const positions = inLayer(0, 'attn_rel_b', '0.SelfAttention.relative_attention_bias');
  const [buckets, heads] = positions.shape as [number, number];
  const [innerWidth, width] = inLayer(0, 'ffn_up', LAYER.ffn_up).shape as [number, number];
  const metadata: Metadata = {
    'general.architecture': words.one('t5encoder'),
    't5encoder.context_length': whole.one(512),
    't5encoder.block_count': whole.one(layers),
    't5encoder.embedding_length': whole.one(width),
    't5encoder.feed_forward_length': whole.one(innerWidth),
    't5encoder.attention.head_count': whole.one(heads),
    't5encoder.attention.relative_buckets_count': whole.one(buckets),
    't5encoder.attention.layer_norm_rms_epsilon': real.one(1e-6),
    't5encoder.pooling_type': whole.one(MEAN_POOLING),
    // Without this, each word sees only those before it, and the readings look sound but are nearly useless.
    't5encoder.attention.causal': flag.one(false),
    'tokenizer.ggml.model': words.one('t5'),
    'tokenizer.ggml.tokens': words.list(vocabulary.map(([piece]) => piece)),
    'tokenizer.ggml.scores': real.list(vocabulary.map(([, score]) => score)),
    'tokenizer.ggml.token_type': signed.list(vocabulary.map((_, id) => FIRST_TOKEN_TYPES[id] ?? 1)),
  };

  // The published table is padded with rows that no token uses.
  const table = tensor('token_embd', 'shared');
  const read = async (): Promise<Float32Array> => (await table.read()).subarray(0, vocabulary.length * width);
  return gguf(metadata, [
    { name: table.name, shape: [vocabulary.length, width], read },
    positions,
    tensor('enc.output_norm', 'encoder.final_layer_norm'),
    ...Array.from({ length: layers }).flatMap((_, layer) =>
      Object.entries(LAYER).map(([name, from]) => inLayer(layer, name, from)),
    ),
  ]);
}

/**
 * The path of the encoder in `folder`, made from the publisher's weights if it is not there yet. It takes its
 * name only once its checksum is right, so no process ever loads half a file or one that was tampered with.
 */
export async function encoderFile(source: EncoderSource, folder: string): Promise<string> {
  const path = join(folder, `crisis-encoder-${source.sha256.slice(0, 12)}.gguf`);
  if (existsSync(path)) return path;

  // Gathered in memory, so that a server that is stopped part of the way through leaves nothing behind.
  const pieces: Buffer[] = [];
  const hash = createHash('sha256');
  for await (const piece of await convert(source)) {
    pieces.push(piece);
    hash.update(piece);
  }
  const sha256 = hash.digest('hex');
  if (sha256 !== source.sha256) throw new Error(`the encoder has the wrong checksum, ${sha256}`);

  const partial = `${path}.${randomUUID()}.partial`;
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(partial, pieces, { flush: true });
    await rename(partial, path);
    return path;
  } finally {
    await rm(partial, { force: true });
  }
}
