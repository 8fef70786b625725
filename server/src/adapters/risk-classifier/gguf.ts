/** Writes the little of GGUF, llama.cpp's model format, that the encoder needs. */

export type Metadata = Record<string, Buffer>;

export interface Tensor {
  name: string;
  /** Slowest-changing first, as PyTorch gives it. */
  shape: number[];
  read(): Promise<Float32Array>;
}

const ALIGNMENT = 32;
const BLOCK = 32;
const BLOCK_BYTES = 2 + BLOCK;
/** Small enough that the server keeps answering while a tensor is packed. */
const WEIGHTS_AT_A_TIME = 2 ** 18;

const u32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number): Buffer => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const f32 = (value: number): Buffer => Buffer.from(Float32Array.of(value).buffer);
const string = (text: string): Buffer => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);

interface ValueType<T> {
  one(value: T): Buffer;
  list(values: T[]): Buffer;
}

function valueType<T>(code: number, encode: (value: T) => Buffer): ValueType<T> {
  return {
    one: (value) => Buffer.concat([u32(code), encode(value)]),
    list: (values) => Buffer.concat([u32(9), u32(code), u64(values.length), ...values.map(encode)]),
  };
}

export const whole = valueType(4, u32);
export const signed = valueType(5, u32);
export const real = valueType(6, f32);
export const flag = valueType(7, (value: boolean) => Buffer.of(Number(value)));
export const words = valueType(8, string);

/** Q8_0: each block is a half-precision scale, and a signed byte for each weight. */
function quantise(weights: Float32Array): Buffer {
  const packed = Buffer.alloc((weights.length / BLOCK) * BLOCK_BYTES);
  for (let from = 0, to = 0; from < weights.length; from += BLOCK, to += BLOCK_BYTES) {
    let largest = 0;
    for (let at = 0; at < BLOCK; at++) largest = Math.max(largest, Math.abs(weights[from + at] as number));
    const least = Math.max(largest / 127, 2 ** -14);
    const exponent = 17 - Math.clz32(least * 2 ** 14);
    const step = 2 ** (exponent - 10);
    const mantissa = Math.ceil(least / step);
    packed.writeUInt16LE((exponent + 14) * 1024 + mantissa, to);
    for (let at = 0; at < BLOCK; at++)
      packed[to + 2 + at] = Math.round((weights[from + at] as number) / (mantissa * step));
  }
  return packed;
}

const isQuantised = ({ shape: [, width] }: Tensor): boolean => width !== undefined && width % BLOCK === 0;
const padding = (length: number): Buffer => Buffer.alloc(-length & (ALIGNMENT - 1));

function byteLength(tensor: Tensor): number {
  const count = tensor.shape.reduce((product, size) => product * size);
  return isQuantised(tensor) ? (count / BLOCK) * BLOCK_BYTES : count * 4;
}

/** The file's bytes, with one tensor in memory at a time. Matrices are stored in 8 bits. */
export async function* gguf(metadata: Metadata, tensors: Tensor[]): AsyncGenerator<Buffer> {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(entries.length)];
  parts.push(...entries.flatMap(([key, value]) => [string(key), value]));
  let offset = 0;
  for (const tensor of tensors) {
    const { name, shape } = tensor;
    parts.push(string(name), u32(shape.length), ...shape.toReversed().map(u64));
    parts.push(u32(isQuantised(tensor) ? 8 : 0), u64(offset));
    offset += byteLength(tensor) + padding(byteLength(tensor)).length;
  }
  const header = Buffer.concat(parts);
  yield* [header, padding(header.length)];

  for (const tensor of tensors) {
    const weights = await tensor.read();
    for (let from = 0; from < weights.length; from += WEIGHTS_AT_A_TIME) {
      const some = weights.slice(from, from + WEIGHTS_AT_A_TIME);
      yield isQuantised(tensor) ? quantise(some) : Buffer.from(some.buffer);
    }
    yield padding(byteLength(tensor));
  }
}
