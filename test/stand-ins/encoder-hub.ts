import { once } from 'node:events';
import { createServer } from 'node:http';

export const WIDTH = 128;
/** Printable ASCII, then the byte-pair spellings of a line break and a space, and one merged pair. */
const TOKENS = [...Array.from({ length: 94 }, (_, at) => String.fromCharCode(33 + at)), 'Ċ', 'Ġ', 'Ġa'];
const LAYER = 'layers.0';
const SHAPES = {
  embed_tokens: [TOKENS.length + 2, WIDTH],
  'layers.1.unused': [8192, WIDTH],
  [`${LAYER}.input_layernorm`]: [WIDTH],
  [`${LAYER}.post_attention_layernorm`]: [WIDTH],
  ...Object.fromEntries([...'qkvo'].map((name) => [`${LAYER}.self_attn.${name}_proj`, [WIDTH, WIDTH]])),
  ...Object.fromEntries(['gate', 'up'].map((name) => [`${LAYER}.mlp.${name}_proj`, [64, WIDTH]])),
  [`${LAYER}.mlp.down_proj`]: [WIDTH, 64],
};

function safetensors() {
  let end = 0;
  const index = Object.entries(SHAPES).map(([name, shape]) => [
    `model.${name}.weight`,
    { dtype: 'BF16', shape, data_offsets: [end, (end += 2 * shape.reduce((a, b) => a * b))] },
  ]);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(index)));
  const weights = Float32Array.from({ length: end / 2 }, (_, at) => ((at * at) % 1009) / 2018 - 0.25);
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    Buffer.from(Uint16Array.from(new Uint32Array(weights.buffer), (bits) => bits >>> 16).buffer),
  ]);
}

/** A model repository holding a tiny SmolLM3 with meaningless weights, to drive the real converter and engine. */
export async function startEncoderHub() {
  const weights = safetensors();
  const vocab = Object.fromEntries(TOKENS.map((token, id) => [token, id]));
  const hub = { shareSent: 0, requestsLeft: Infinity, close: () => server.close() };
  const server = createServer(({ url, headers }, response) => {
    if (hub.requestsLeft-- <= 0) return response.writeHead(503).end();
    if (url === '/tokenizer.json')
      return response.end(JSON.stringify({ model: { vocab, merges: [['Ġ', 'a']] } }));
    if (url !== '/model.safetensors') return response.writeHead(404).end();
    const [from, to] = headers.range.match(/\d+/g).map(Number);
    hub.shareSent += (to + 1 - from) / weights.length;
    response.writeHead(206).end(weights.subarray(from, to + 1));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(hub, { url: `http://127.0.0.1:${server.address().port}` });
}
