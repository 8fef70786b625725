import { randomUUID } from 'node:crypto';
import { markdown } from '@grief/server/features/memorial/page/markdown';
import { expect, test } from 'vitest';
import { reconcile, settled, withChange } from '../../app/src/features/memorial/editor/edits';

const untouched = { mine: {}, base: {} };
const story = (text) => ({ id: randomUUID(), text, author: '', memoryId: null });
const textsOf = ({ changes }) => changes.stories.map(({ text }) => text);

test('two people clash only over the same field, until one version is chosen', () => {
  const before = { headline: '', bio: 'Old' };
  const mine = withChange(untouched, before, { bio: 'Mine ' });
  expect(reconcile(mine, { ...before, headline: 'Dad' })).toEqual({ changes: { bio: 'Mine ' }, clashes: [] });
  // The save went through, but its answer was lost.
  expect(reconcile(mine, { bio: 'Mine' }).clashes).toEqual([]);

  const theirs = { ...before, bio: 'Theirs' };
  const typedOn = withChange(mine, theirs, { bio: 'Mine, longer' });
  expect(reconcile(typedOn, theirs).clashes).toEqual(['bio']);
  expect(reconcile(settled(typedOn, theirs, 'bio', 'Mine, longer'), theirs)).toEqual({
    changes: { bio: 'Mine, longer' },
    clashes: [],
  });
  expect(reconcile(settled(typedOn, theirs, 'bio', 'Theirs'), theirs)).toEqual({ changes: {}, clashes: [] });
});

test("two people's changes to the stories are merged, and no words are lost", () => {
  const [a, b, c, d, e] = [...'abcde'].map(story);
  const mine = withChange(
    untouched,
    { stories: [a, b, c, d, e] },
    { stories: [b, { ...a, text: 'my a' }, c, { ...d, text: 'my d' }, story('my new')] },
  );
  const theirs = { stories: [{ ...a, text: 'their a' }, { ...b, text: 'their b' }, e, story('their new')] };
  const merged = reconcile(mine, theirs);
  expect(textsOf(merged)).toEqual(['their b', 'my a', 'their a', 'my d', 'my new', 'their new']);

  const pruned = withChange(mine, theirs, { stories: merged.changes.stories.slice(0, 2) });
  expect(textsOf(reconcile(pruned, theirs))).toEqual(['their b', 'my a']);
});

test('a story that one person removes while another rewrites it stays', () => {
  const old = story('old');
  const mine = withChange(untouched, { stories: [old] }, { stories: [] });
  expect(textsOf(reconcile(mine, { stories: [{ ...old, text: 'rewritten' }] }))).toEqual(['rewritten']);
});

test('a biography typed with no thought of Markdown reads as it was typed', () => {
  const { markup } = markdown('    Tom & Margaret <3\nLeeds\n\n1951. Born\n1974. Married');
  expect(markup).toContain('<p dir="auto">Tom &#38; Margaret &#60;3<br />Leeds</p>');
  expect(markup).toMatch(/value="1951">Born.*value="1974">Married/);
});

test.each(['>', '- ', '1. ', '> - ', '*', '*a ', '[', '[a](', '_a*', '`a``', '<a '])(
  'a biography of nothing but "%s" can be shown',
  (piece) => {
    const half = piece.repeat(4990 / piece.length);
    expect(markdown(`${half}x${[...half].reverse().join('')}`).markup).toContain('x');
  },
);
