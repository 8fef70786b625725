import type { Memory } from '@grief/shared/contract/memories';

/** Columns of cards that start and end level. Bands stack like rows, which keeps the reading order close to the dates'. */
type Band = Memory[][];

const CARDS_DEEP = 4;

/** How much of a memory's text its card shows. */
export const linesOf = ({ photo }: Memory): number => (photo ? 6 : 12);

/** A panorama or a very tall photo is trimmed on its card, and whole on its own screen. */
export function shapeOf({ width, height }: { width: number; height: number }): number {
  return Math.min(Math.max(width / height, 3 / 4), 2);
}

/** Roughly, at the usual width of a card. It decides only which column comes next. */
function heightOf(memory: Memory): number {
  const { photo, text } = memory;
  const lines = Math.min(Math.ceil(text.length / (photo ? 32 : 27)), linesOf(memory));
  return photo ? 320 / shapeOf(photo) + lines * 28 + 100 : lines * 32 + 140;
}

/** Each card goes under the shortest column. */
function bandOf(memories: Memory[], across: number): Band {
  const columns = Array.from({ length: across }, () => ({ cards: [] as Memory[], height: 0 }));
  for (const memory of memories) {
    const shortest = columns.reduce((a, b) => (b.height < a.height ? b : a));
    shortest.cards.push(memory);
    shortest.height += heightOf(memory);
  }
  return columns.map(({ cards }) => cards);
}

export function inGroupsOf<Item>(size: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function bandsOf(memories: Memory[], across: number): Band[] {
  return inGroupsOf(across === 1 ? 1 : across * CARDS_DEEP, memories).map((group) => bandOf(group, across));
}

/** The index of the band that lies `offset` below the top of the first. */
export function bandAt(offset: number, heights: number[]): number {
  let bottom = 0;
  return heights.filter((height) => (bottom += height) < offset).length;
}
