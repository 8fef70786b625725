import { formatDayOf } from '@grief/shared/dates';
import { html, richTextHtml } from '@grief/shared/html';
import type { Letter } from '@grief/shared/records/writing';
import { paper } from '../../ui/paper';

const STYLES = html`<style>
  body {
    padding: 0 10mm;
  }
  header {
    margin: 10mm 0 12mm;
  }
  header p,
  li p {
    margin: 0;
  }
  h2 {
    font-size: 15pt;
  }
  p:empty {
    height: 1em;
  }
</style>`;

export function letterOnPaper({ title, body, createdAt }: Letter, address: string | undefined): string {
  const heading = title.trim() || address;
  const day = formatDayOf(createdAt);
  const page = html`<header>
      ${heading && html`<h1>${heading}</h1>`}
      ${address && address !== heading && html`<p class="soft">${address}</p>`}
      <p class="soft">${day}</p>
    </header>
    ${richTextHtml(body)}`;
  return paper(heading ?? 'A letter', page, STYLES);
}
