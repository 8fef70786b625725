import { html, type Html } from '@grief/shared/html';
import { paper } from '../../../ui/paper';
import { PALETTES } from '../../../ui/tokens';

const SLOT = html`<main></main>`;
const ON_SCREEN = html`<style>
  body {
    max-width: 40em;
    margin: auto;
    padding: 2em 1.25em;
  }
  article {
    margin-top: 2em;
    border-top: 1px solid ${PALETTES.light.line};
  }
  img {
    max-width: 100%;
    max-height: 24em;
  }
</style>`;

export const photoPath = (id: string): string => `Photos/${id}.jpg`;

/** A page that any browser opens and prints, written one article at a time. */
export function* page<Item>(title: string, items: Item[], show: (item: Item) => Html): Iterable<string> {
  const [opening, closing] = paper(
    title,
    html`<h1>${title}</h1>
      ${SLOT}`,
    ON_SCREEN,
  ).split(SLOT.markup);
  yield `${opening}<main>`;
  for (const item of items) yield html`<article>${show(item)}</article>`.markup;
  yield `</main>${closing}`;
}

/** A JSON array, one item to a line. */
export function* jsonList(items: unknown[]): Iterable<string> {
  yield '[';
  for (const [index, item] of items.entries()) yield `${index ? ',' : ''}\n${JSON.stringify(item)}`;
  yield '\n]\n';
}
