import { crc32 } from 'node:zlib';

const SLOTS = 2 ** 20;

/** FNV-1a. */
function secondHash(key: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < key.length; at++) hash = Math.imul(hash ^ key.charCodeAt(at), 0x01000193);
  return hash;
}

export interface NameIndex {
  add(key: string, value: number): void;
  find(key: string): number[];
}

/**
 * A table from names to numbers other than 0, for up to a million names. It keeps 64 bits of hash in place of
 * each name, so it takes 12 MB where a Map would take ten times that.
 */
export function createNameIndex(): NameIndex {
  const [firsts, seconds, values] = [new Uint32Array(SLOTS), new Int32Array(SLOTS), new Int32Array(SLOTS)];
  return {
    add(key, value) {
      const first = crc32(key);
      let slot = first % SLOTS;
      while (values[slot]) slot = (slot + 1) % SLOTS;
      firsts[slot] = first;
      seconds[slot] = secondHash(key);
      values[slot] = value;
    },
    find(key) {
      const [first, second] = [crc32(key), secondHash(key)];
      const found: number[] = [];
      for (let slot = first % SLOTS, value; (value = values[slot]); slot = (slot + 1) % SLOTS) {
        if (firsts[slot] === first && seconds[slot] === second) found.push(value);
      }
      return found;
    },
  };
}
