import { JournalEntry } from '@grief/shared/records/writing';

const keyOf = (tag: string): string => tag.normalize().toLowerCase();

/** Each tag once, whatever its case, in the spelling that came first. The most used come first. */
export function countTags(tags: string[]): { tag: string; count: number }[] {
  const counts = new Map<string, { tag: string; count: number }>();
  for (const tag of tags) {
    const counted = counts.get(keyOf(tag)) ?? { tag, count: 0 };
    counted.count++;
    counts.set(keyOf(tag), counted);
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
}

export function withoutRepeats(tags: string[]): string[] {
  return tags.filter((tag, index) => tags.findIndex((first) => keyOf(first) === keyOf(tag)) === index);
}

/** How `tag` is spelt among `known`, if it is there. */
export function spelling(tag: string, known: string[]): string {
  return known.find((each) => keyOf(each) === keyOf(tag)) ?? tag;
}

/** The tags in something typed, such as "#garden, Sundays". */
export function readTags(typed: string): string[] {
  return typed
    .split(/[,;#،、，]/)
    .map((tag) => tag.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

export function problemWith(tags: string[]): string | undefined {
  return JournalEntry.shape.tags.safeParse(tags).error?.issues[0]?.message;
}
