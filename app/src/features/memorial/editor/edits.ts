import type { MemorialContent, PagePhoto, Story } from '@grief/shared/contract/memorial';
import { derivedId } from '@grief/shared/ids';

export type Fields = Partial<MemorialContent>;
export type SingleField = Exclude<keyof MemorialContent, 'photos' | 'stories'>;

/** What one person has changed and not yet saved, and what each of those fields was when they began. */
export interface Edits {
  mine: Fields;
  base: Fields;
}

/** Spacing does not count, because saving tidies it. */
function same(a: unknown, b: unknown): boolean {
  const tidied = (_key: string, value: unknown): unknown =>
    typeof value === 'string' ? value.trim().replace(/ +/g, ' ') : value;
  return JSON.stringify(a, tidied) === JSON.stringify(b, tidied);
}

/** Both people's additions, removals and changes stand. `both` settles an item that both of them changed. */
function mergeList<Item extends { id: string }>(
  base: Item[],
  mine: Item[],
  theirs: Item[],
  both: (my: Item, their: Item) => Item[],
): Item[] {
  const find = (items: Item[], { id }: Item): Item | undefined => items.find((item) => item.id === id);
  const merged = mine.flatMap((my) => {
    const [was, their] = [find(base, my), find(theirs, my)];
    if (same(their, was) || same(their, my)) return [my];
    if (same(my, was)) return their ?? [];
    return their ? both(my, their) : [my];
  });
  return [...merged, ...theirs.filter((their) => !find(mine, their) && !same(find(base, their), their))];
}

const bothCaptions = (my: PagePhoto, their: PagePhoto): PagePhoto[] => [
  { ...my, caption: `${my.caption} ${their.caption}`.trim() },
];
const bothStories = (my: Story, their: Story): Story[] => [
  my,
  { ...their, id: derivedId(their.id, their.text) },
];

/** The user's changes as they apply to the newest draft, and the fields that someone else has also changed. */
export function reconcile(
  { mine, base }: Edits,
  draft: MemorialContent,
): { changes: Fields; clashes: SingleField[] } {
  const { photos, stories, ...singles } = mine;
  return {
    changes: {
      ...singles,
      ...(photos && { photos: mergeList(base.photos ?? [], photos, draft.photos, bothCaptions) }),
      ...(stories && { stories: mergeList(base.stories ?? [], stories, draft.stories, bothStories) }),
    },
    clashes: (Object.keys(singles) as SingleField[]).filter(
      (field) => !same(draft[field], base[field]) && !same(draft[field], mine[field]),
    ),
  };
}

export function withChange(edits: Edits, draft: MemorialContent, change: Fields): Edits {
  // A list on the screen already holds other people's changes, so from now on it is compared with the newest.
  const begun = (Object.keys(change) as (keyof Fields)[])
    .filter((field) => !(field in edits.mine) || Array.isArray(draft[field]))
    .map((field) => [field, draft[field]]);
  return { mine: { ...edits.mine, ...change }, base: { ...edits.base, ...Object.fromEntries(begun) } };
}

/** Ends a clash with the value that the user has chosen. */
export function settled<Field extends SingleField>(
  { mine, base }: Edits,
  draft: MemorialContent,
  field: Field,
  chosen: MemorialContent[Field],
): Edits {
  const { [field]: _dropped, ...others } = mine;
  const kept = { ...others, ...(chosen !== draft[field] && { [field]: chosen }) };
  return { mine: kept, base: { ...base, [field]: draft[field] } };
}
