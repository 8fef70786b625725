/** Writes the little of GGUF, llama.cpp's model format, that the encoder needs. */

export type Metadata = Record<string, Buffer>;

export interface Tensor {
  name: string;
  /** Slowest-changing first, as PyTorch gives it. */
  shape: number[];
  /** In bfloat16, which is the upper half of a 32-bit float. */
  read(): Promise<Uint16Array>;
}

/** A stretch of the file. Nothing is fetched for it until its bytes are asked for. */
export interface Part {
  length: number;
  bytes(): AsyncIterable<Buffer> | Iterable<Buffer>;
}

const ALIGNMENT = 32;
const BLOCK = 32;
const BLOCK_BYTES = 2 + BLOCK / 2;
const [F32, Q4_0] = [0, 2];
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
    list: (values) => Buffer.concat([u32(9), u32(code), u64(values.length)].concat(values.map(encode))),
  };
}

export const whole = valueType(4, u32);
export const real = valueType(6, f32);
export const words = valueType(8, string);

function widen(halves: Uint16Array): Float32Array {
  const bits = new Uint32Array(halves.length);
  for (let at = 0; at < bits.length; at++) bits[at] = (halves[at] as number) << 16;
  return new Float32Array(bits.buffer);
}

/** Q4_0: each block is a half-precision scale, and for each weight a multiple of it from -8 to 7. */
function quantise(weights: Float32Array): Buffer {
  const packed = Buffer.alloc((weights.length / BLOCK) * BLOCK_BYTES);
  const nibble = (at: number, scale: number): number =>
    Math.min(15, Math.floor((weights[at] as number) / scale + 8.5));

  for (let from = 0, to = 0; from < weights.length; from += BLOCK, to += BLOCK_BYTES) {
    let furthest = 0;
    for (let at = from; at < from + BLOCK; at++)
      if (Math.abs(weights[at] as number) > Math.abs(furthest)) furthest = weights[at] as number;
    const size = Math.max(Math.abs(furthest) / 8, 2 ** -14);
    const exponent = 31 - Math.clz32(size * 2 ** 14);
    const step = (1 << exponent) / 2 ** 24;
    const mantissa = Math.round(size / step);
    packed.writeUInt16LE((furthest > 0 ? 0x8000 : 0) + exponent * 1024 + mantissa, to);
    const scale = (furthest > 0 ? -mantissa : mantissa) * step;
    for (let at = 0; at < BLOCK / 2; at++)
      packed[to + 2 + at] = nibble(from + at, scale) | (nibble(from + at + BLOCK / 2, scale) << 4);
  }
  return packed;
}

const isQuantised = ({ shape }: Tensor): boolean => shape.length > 1;
const padding = (length: number): Buffer => Buffer.alloc(-length & (ALIGNMENT - 1));

function byteLength(tensor: Tensor): number {
  const count = tensor.shape.reduce((product, size) => product * size);
  return isQuantised(tensor) ? (count / BLOCK) * BLOCK_BYTES : count * 4;
}

function partFor(tensor: Tensor): Part {
  const after = padding(byteLength(tensor));
  return {
    length: byteLength(tensor) + after.length,
    async *bytes() {
      const weights = await tensor.read();
      for (let from = 0; from < weights.length; from += WEIGHTS_AT_A_TIME) {
        const some = widen(weights.subarray(from, from + WEIGHTS_AT_A_TIME));
        yield isQuantised(tensor) ? quantise(some) : Buffer.from(some.buffer);
      }
      yield after;
    },
  };
}

/** The header, and then each tensor. Matrices are stored in 4 bits. */
export function gguf(metadata: Metadata, tensors: Tensor[]): Part[] {
  const entries = Object.entries(metadata);
  const fields = [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(entries.length)];
  fields.push(...entries.flatMap(([key, value]) => [string(key), value]));
  let offset = 0;
  for (const tensor of tensors) {
    const { name, shape } = tensor;
    fields.push(string(name), u32(shape.length), ...shape.toReversed().map(u64));
    fields.push(u32(isQuantised(tensor) ? Q4_0 : F32), u64(offset));
    offset += partFor(tensor).length;
  }
  const unpadded = Buffer.concat(fields);
  const header = Buffer.concat([unpadded, padding(unpadded.length)]);
  return [{ length: header.length, bytes: () => [header] }, ...tensors.map(partFor)];
}
