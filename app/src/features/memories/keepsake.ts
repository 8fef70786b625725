import type { Memory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import { formatDayOf } from '@grief/shared/dates';
import { html, type Html } from '@grief/shared/html';
import { datesOf } from '@grief/shared/life-dates';
import { paper } from '../../ui/paper';
import { PALETTES } from '../../ui/tokens';
import { inGroupsOf } from './masonry';

/** A print dialog holds every picture in memory at once. */
const VOLUME_SIZE = 150;

const { memory: ink, line } = PALETTES.light;

const STYLES = html`<style>
  @page {
    @bottom-center {
      content: counter(page);
      font:
        10pt Georgia,
        serif;
    }
  }
  @page :first {
    @bottom-center {
      content: none;
    }
  }
  header {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    box-sizing: border-box;
    min-height: 230mm;
    padding: 16mm;
    border: 4pt double ${line};
    text-align: center;
    break-after: page;
  }
  header img {
    width: 68mm;
    height: 85mm;
    margin-bottom: 12mm;
    border-radius: 34mm 34mm 1mm 1mm;
    object-fit: cover;
  }
  header h1 {
    margin: 4pt 0 10pt;
    font-size: 36pt;
    font-weight: 400;
  }
  header .authors {
    margin-top: 18mm;
  }
  p {
    margin: 0;
  }
  i {
    color: ${ink};
  }
  article {
    padding: 8mm 0;
    text-align: center;
    break-inside: avoid;
  }
  article img {
    display: block;
    max-width: 100%;
    max-height: 74mm;
    margin: 0 auto 4mm;
  }
  article .words {
    max-width: 145mm;
    margin: 0 auto 1mm;
    font-size: 12pt;
    line-height: 1.5;
    text-wrap: balance;
  }
  article .long {
    text-align: start;
    text-wrap: pretty;
  }
  article .words:first-child:not(.long) {
    font-size: 15pt;
    font-style: italic;
  }
  article .soft {
    font-size: 10.5pt;
  }
</style>`;

/** The board's memories, oldest first, in books of a size that can be printed. */
export function volumesOf(newestFirst: Memory[]): Memory[][] {
  return inGroupsOf(VOLUME_SIZE, [...newestFirst].reverse());
}

function entry(memory: Memory, uri: string | undefined): Html {
  const { text, authorName } = memory;
  const length = text.length > 240 && 'long';
  const byline = html`<i><bdi>${authorName}</bdi></i> · ${formatDayOf(memory.createdAt)}`;
  return html`<article>
    ${uri && html`<img src="${uri}" alt="" />`} ${text && html`<p class="words ${length}">${text}</p>`}
    <div class="soft">${byline}</div>
  </article>`;
}

export function keepsake(
  space: Space,
  memories: Memory[],
  uriOf: (photoId: string) => string | undefined,
): string {
  const authors = [...new Set(memories.map(({ authorName }) => authorName))].join(' · ');
  const portrait = space.photoId && uriOf(space.photoId);
  const cover = html`<header>
    ${portrait && html`<img src="${portrait}" alt="" />`} ${space.name && html`<i>Our memories of</i>`}
    <h1>${space.name || 'Our memories'}</h1>
    <div class="soft">${datesOf(space)}</div>
    <div class="authors"><i>Gathered by</i><br />${authors}</div>
  </header>`;
  const entries = memories.map((memory) => entry(memory, memory.photo ? uriOf(memory.photo.id) : undefined));
  return paper(space.title, html`${cover}${entries}`, STYLES);
}
