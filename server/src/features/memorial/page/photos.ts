import type { PhotoSize } from '@grief/shared/contract/files';
import type { PagePhoto } from '@grief/shared/contract/memorial';
import { html, type Html } from '@grief/shared/html';
import { notAvailable, titleOf, type Visit } from '../visit';
import { page } from './document';

export interface Print extends PagePhoto {
  width: number | null;
  height: number | null;
}

/** Browsers fetch "lazy" pictures a screen or two ahead. The rest are folded away, and cost nothing until asked for. */
const UNFOLDED = 4;

export function photoPath({ path }: Visit, id: string, size?: PhotoSize): string {
  return `${path}/photos/${id}${size ? `/${size}` : ''}`;
}

/** The page's policy forbids style attributes, so a print's proportions are given as the nearest of a few classes. */
function shapeOf({ width, height }: Print): string {
  const widest = { tall: 0.88, square: 1.17, landscape: 1.42, wide: 1.65 };
  return (
    Object.entries(widest).find(([, ratio]) => Number(width) / Number(height) < ratio)?.[0] ?? 'panorama'
  );
}

export function album(visit: Visit, prints: Print[]): Html {
  const few = prints.length < 3;
  const mounted = prints.map((print, index) => {
    const { id, caption, width, height } = print;
    const [small, sharp] = [photoPath(visit, id, 'small'), photoPath(visit, id, 'thumbnail')];
    return html`<figure id="photo-${index + 1}" class="${shapeOf(print)}">
      <a href="${photoPath(visit, id)}">
        <picture>
          <source media="(min-width: 40em) and (min-resolution: 1.5x)" srcset="${sharp}" />
          <img
            src="${few ? sharp : small}"
            width="${width}"
            height="${height}"
            loading="lazy"
            alt="Photo ${index + 1} of ${prints.length}"
          />
        </picture>
      </a>
      ${caption && html`<figcaption dir="auto">${caption}</figcaption>`}
    </figure>`;
  });
  const folded = prints.length > UNFOLDED + 2 ? mounted.splice(UNFOLDED) : [];
  return html`<div class="album ${few && 'few'}">${mounted}</div>
    ${
      folded.length > 0 &&
      html`<details>
        <summary class="button">
          <span class="closed">See all ${prints.length} photos</span
          ><span class="opened">See fewer photos</span>
        </summary>
        <div class="album">${folded}</div>
      </details>`
    }`;
}

/** One photo, as large as the screen allows. */
export function photoPage(visit: Visit, prints: Print[], id: string): Html {
  const index = prints.findIndex((print) => print.id === id);
  const { caption, width, height } = prints[index] ?? notAvailable();
  const place = `Photo ${index + 1} of ${prints.length}`;
  const step = (to: Print | undefined, words: string): Html =>
    to ? html`<a class="button" href="${photoPath(visit, to.id)}">${words}</a>` : html`<span></span>`;
  return page(
    `${place} · ${titleOf(visit)}`,
    html`<main class="viewer">
      <a class="back" href="${visit.path}#photo-${index + 1}">Back to the page</a>
      <figure>
        <img src="${photoPath(visit, id, 'full')}" width="${width}" height="${height}" alt="${place}" />
        ${caption && html`<figcaption dir="auto">${caption}</figcaption>`}
      </figure>
      <nav aria-label="Photos">
        ${step(prints[index - 1], 'Previous')}
        <h1>${index + 1} of ${prints.length}</h1>
        ${step(prints[index + 1], 'Next')}
      </nav>
    </main>`,
  );
}
