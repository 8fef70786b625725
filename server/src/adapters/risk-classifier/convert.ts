import { gguf, real, whole, words, type Metadata, type Part, type Tensor } from './gguf';
import { fetchVocabulary, openWeights } from './hub';

/** The first layers of a SmolLM3 model. */
export interface Layers {
  /** The address under which one revision's files are found. */
  repository: string;
  /** The safetensors file that holds them. */
  weights: string;
  layers: number;
}

/** llama.cpp's name for each tensor of a layer, and the publisher's. */
const LAYER = {
  attn_norm: 'input_layernorm',
  attn_q: 'self_attn.q_proj',
  attn_k: 'self_attn.k_proj',
  attn_v: 'self_attn.v_proj',
  attn_output: 'self_attn.o_proj',
  ffn_norm: 'post_attention_layernorm',
  ffn_gate: 'mlp.gate_proj',
  ffn_up: 'mlp.up_proj',
  ffn_down: 'mlp.down_proj',
};
const HEAD_WIDTH = 128;
const MEAN_POOLING = 1;
const BFLOAT16_ONE = 0x3f80;

/** Positions rotate rows in pairs. The publisher keeps a pair half a head apart, and llama.cpp side by side. */
function paired(tensor: Tensor): Tensor {
  const [rows, width] = tensor.shape as [number, number];
  async function read(): Promise<Uint16Array> {
    const apart = await tensor.read();
    const together = new Uint16Array(apart.length);
    for (let row = 0; row < rows; row++) {
      const inHead = row % HEAD_WIDTH;
      const from = row - inHead + (inHead >> 1) + (inHead % 2) * (HEAD_WIDTH / 2);
      together.set(apart.subarray(from * width, (from + 1) * width), row * width);
    }
    return together;
  }
  return { ...tensor, read };
}

/** A model for llama.cpp that gives the mean, over a text's tokens, of what its last layer holds. */
export async function convert({ repository, weights, layers }: Layers): Promise<Part[]> {
  const [{ vocab, merges }, find] = await Promise.all([
    fetchVocabulary(repository),
    openWeights(`${repository}/${weights}`),
  ]);
  const tokens: string[] = [];
  for (const [token, id] of Object.entries(vocab)) tokens[id] = token;

  function inLayer(layer: number, name: keyof typeof LAYER): Tensor {
    const tensor = {
      ...find(`model.layers.${layer}.${LAYER[name]}.weight`),
      name: `blk.${layer}.${name}.weight`,
    };
    return name === 'attn_q' || name === 'attn_k' ? paired(tensor) : tensor;
  }
  const rowsOf = (name: keyof typeof LAYER): number => inLayer(0, name).shape[0] as number;
  const width = rowsOf('attn_norm');

  const metadata: Metadata = {
    'general.architecture': words.one('smollm3'),
    'smollm3.context_length': whole.one(65_536),
    'smollm3.block_count': whole.one(layers),
    'smollm3.embedding_length': whole.one(width),
    'smollm3.feed_forward_length': whole.one(rowsOf('ffn_up')),
    'smollm3.attention.head_count': whole.one(rowsOf('attn_q') / HEAD_WIDTH),
    'smollm3.attention.head_count_kv': whole.one(rowsOf('attn_k') / HEAD_WIDTH),
    'smollm3.attention.layer_norm_rms_epsilon': real.one(1e-6),
    'smollm3.rope.freq_base': real.one(5e6),
    'smollm3.pooling_type': whole.one(MEAN_POOLING),
    'tokenizer.ggml.model': words.one('gpt2'),
    'tokenizer.ggml.pre': words.one('smaug-bpe'),
    'tokenizer.ggml.tokens': words.list(tokens),
    'tokenizer.ggml.merges': words.list(merges.map((pair) => pair.join(' '))),
  };

  const table = find('model.embed_tokens.weight');
  return gguf(metadata, [
    {
      name: 'token_embd.weight',
      shape: [tokens.length, width],
      read: async () => (await table.read()).subarray(0, tokens.length * width),
    },
    {
      name: 'output_norm.weight',
      shape: [width],
      read: async () => new Uint16Array(width).fill(BFLOAT16_ONE),
    },
    ...Array.from({ length: layers }).flatMap((_, layer) =>
      Object.keys(LAYER).map((name) => inLayer(layer, name as keyof typeof LAYER)),
    ),
  ]);
}
