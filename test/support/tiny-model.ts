import { writeFileSync } from 'node:fs';

const [WIDTH, HIDDEN, ALIGNMENT] = [32, 64, 32];
const TEMPLATE =
  "{% for m in messages %}{{ '<|im_start|>' + m.role + '\n' + m.content + '<|im_end|>\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}";

const bytesOf = (Type) => (value) => Buffer.from(Type.of(value).buffer);
const [u32, i32, f32] = [Uint32Array, Int32Array, Float32Array].map(bytesOf);
const u64 = (value) => bytesOf(BigUint64Array)(BigInt(value));
const string = (value) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const padded = (bytes) => Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);

const TYPE_CODES = new Map([
  [u32, 4],
  [i32, 5],
  [f32, 6],
  [string, 8],
]);
const one = (type, value) => [u32(TYPE_CODES.get(type)), type(value)];
const many = (type, values) => [u32(9), u32(TYPE_CODES.get(type)), u64(values.length), ...values.map(type)];

/**
 * Writes a one-layer Llama with seeded random weights and a token for each byte, as GGUF. It talks nonsense in
 * small letters, but the nonsense depends on the whole prompt, which is enough to drive the real adapter.
 */
export function writeTinyModel(file) {
  const special = ['<unk>', '<s>', '<|im_end|>', '<|im_start|>'];
  const bytes = Array.from(
    { length: 256 },
    (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
  );
  const tokens = [...special, ...bytes, '▁'];
  const metadata = Object.entries({
    'general.architecture': one(string, 'llama'),
    'llama.context_length': one(u32, 4096),
    'llama.embedding_length': one(u32, WIDTH),
    'llama.block_count': one(u32, 1),
    'llama.feed_forward_length': one(u32, HIDDEN),
    'llama.attention.head_count': one(u32, 1),
    'llama.attention.layer_norm_rms_epsilon': one(f32, 1e-5),
    'tokenizer.ggml.model': one(string, 'llama'),
    'tokenizer.ggml.tokens': many(string, tokens),
    'tokenizer.ggml.token_type': many(i32, [2, 3, 3, 3, ...bytes.map(() => 6), 1]),
    'tokenizer.chat_template': one(string, TEMPLATE),
  });
  const shapes = Object.entries({
    token_embd: [WIDTH, tokens.length],
    output: [WIDTH, tokens.length],
    output_norm: [WIDTH],
    'blk.0.attn_norm': [WIDTH],
    'blk.0.ffn_norm': [WIDTH],
    ...Object.fromEntries(['q', 'k', 'v', 'output'].map((part) => [`blk.0.attn_${part}`, [WIDTH, WIDTH]])),
    'blk.0.ffn_gate': [WIDTH, HIDDEN],
    'blk.0.ffn_up': [WIDTH, HIDDEN],
    'blk.0.ffn_down': [HIDDEN, WIDTH],
  });

  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2 ** 30 - 1;
  const isLetter = (token) => /[a-z]/.test(String.fromCharCode(token - special.length));
  const weight = (name, index) => (name === 'output' && !isLetter(Math.floor(index / WIDTH)) ? 0 : random());

  const head = [Buffer.from('GGUF'), u32(3), u64(shapes.length), u64(metadata.length)];
  head.push(...metadata.flatMap(([key, value]) => [string(key), ...value]));
  let data = Buffer.alloc(0);
  for (const [name, shape] of shapes) {
    head.push(string(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(data.length));
    const weights = Float32Array.from({ length: shape.reduce((a, b) => a * b) }, (_, index) =>
      weight(name, index),
    );
    data = padded(Buffer.concat([data, Buffer.from(weights.buffer)]));
  }
  writeFileSync(file, Buffer.concat([padded(Buffer.concat(head)), data]));
}
