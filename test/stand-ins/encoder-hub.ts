import { once } from 'node:events';
import { createServer } from 'node:http';

export const WIDTH = 64;
const PIECES = ['<pad>', '</s>', '<unk>', '▁', ...'abcdefghijklmnopqrstuvwxyz'];
const LAYER = 'encoder.block.0.layer';
const SHAPES = {
  shared: [PIECES.length + 2, WIDTH],
  'decoder.unused': [4096, WIDTH],
  'encoder.final_layer_norm': [WIDTH],
  [`${LAYER}.0.layer_norm`]: [WIDTH],
  [`${LAYER}.1.layer_norm`]: [WIDTH],
  [`${LAYER}.0.SelfAttention.relative_attention_bias`]: [32, 2],
  ...Object.fromEntries([...'qkvo'].map((name) => [`${LAYER}.0.SelfAttention.${name}`, [WIDTH, WIDTH]])),
  ...Object.fromEntries(['wi_0', 'wi_1'].map((name) => [`${LAYER}.1.DenseReluDense.${name}`, [128, WIDTH]])),
  [`${LAYER}.1.DenseReluDense.wo`]: [WIDTH, 128],
};

function safetensors() {
  let end = 0;
  const index = Object.entries(SHAPES).map(([name, shape]) => [
    `${name}.weight`,
    { dtype: 'F32', shape, data_offsets: [end, (end += 4 * shape.reduce((a, b) => a * b))] },
  ]);
  const header = Buffer.from(JSON.stringify(Object.fromEntries(index)));
  const weights = Float32Array.from({ length: end / 4 }, (_, at) => ((at * at) % 1009) / 2018 - 0.25);
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    Buffer.from(weights.buffer),
  ]);
}

/** A model repository holding a one-layer T5 with meaningless weights, to drive the real converter and engine. */
export async function startEncoderHub() {
  const weights = safetensors();
  let sent = 0;
  const server = createServer(({ url, headers }, response) => {
    if (url === '/tokenizer.json')
      return response.end(JSON.stringify({ model: { vocab: PIECES.map((piece) => [piece, -1]) } }));
    if (url !== '/model.safetensors') return response.writeHead(404).end();
    const [from, to] = headers.range.match(/\d+/g).map(Number);
    sent += to + 1 - from;
    response.writeHead(206).end(weights.subarray(from, to + 1));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    shareSent: () => sent / weights.length,
    close: () => server.close(),
  };
}
