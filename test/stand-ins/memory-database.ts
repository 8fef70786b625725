import { oneAtATime } from '@grief/shared/in-turn';
import { decode, encode } from '../../app/src/device/abilities/database';

function writerOf(items) {
  const keysOf = (table, prefix) =>
    [...items.keys()].filter((key) => key.startsWith(`${table}:${prefix}`)).sort();
  return {
    get: async (table, key) => decode(items.get(`${table}:${key}`)),
    all: async (table, prefix = '') => keysOf(table, prefix).map((key) => decode(items.get(key))),
    put: async (table, key, value) => void items.set(`${table}:${key}`, encode(value)),
    delete: async (table, key) => void items.delete(`${table}:${key}`),
    clear: async (table, prefix) => keysOf(table, prefix).forEach((key) => items.delete(key)),
  };
}

/** A device's database, in memory. */
export function memoryDatabase() {
  let items = new Map();
  const inTurn = oneAtATime();
  return {
    read: (work) => inTurn(() => work(writerOf(items))),
    write: (work) =>
      inTurn(async () => {
        const changed = new Map(items);
        const result = await work(writerOf(changed));
        items = changed;
        return result;
      }),
    destroy: async () => items.clear(),
  };
}
