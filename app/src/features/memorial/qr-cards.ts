import type { MemorialContent } from '@grief/shared/contract/memorial';
import { html } from '@grief/shared/html';
import { datesOf } from '@grief/shared/life-dates';
import { paper } from '../../ui/paper';
import { qrDrawing } from '../../ui/qr-code';
import { PALETTES } from '../../ui/tokens';

export type Remembered = Pick<MemorialContent, 'name' | 'birthDate' | 'deathDate'>;

const { memory, outline, line } = PALETTES.light;

// Two rows fit on both A4 and US Letter.
const STYLES = html`<style>
  @page {
    margin: 12mm;
  }
  body {
    display: grid;
    grid-template: repeat(2, minmax(124mm, auto)) / repeat(2, minmax(0, 1fr));
    font-size: 10.5pt;
    line-height: 1.4;
  }
  section {
    display: grid;
    padding: 5mm;
    border: 0.25pt dashed ${outline};
    break-inside: avoid;
  }
  article {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    padding: 4mm;
    border: 3pt double ${line};
    text-align: center;
    overflow-wrap: anywhere;
  }
  i {
    color: ${memory};
    font-size: 12pt;
  }
  h1 {
    margin: 2pt 0 5pt;
    font-size: 22pt;
    font-weight: 400;
  }
  h1.long {
    font-size: 14pt;
  }
  svg {
    width: 46mm;
    margin: 3mm 0 1mm;
  }
  small {
    margin-top: 2mm;
    font-size: 9pt;
  }
</style>`;

/** A sheet of four cards to cut out and hand round at the service. */
export async function qrCards(person: Remembered, url: string): Promise<string> {
  const { size, path } = await qrDrawing(url);
  const slugAt = url.lastIndexOf('/') + 1;
  const card = html`<section>
    <article>
      ${person.name && html`<i>In memory of</i>`}
      <h1 class="${person.name.length > 32 && 'long'}">${person.name || 'In memory'}</h1>
      <span class="soft">${datesOf(person)}</span>
      <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>
      <span>Point your phone's camera here<br />to open the memorial page.</span>
      <small class="soft">${url.slice(0, slugAt)}<wbr />${url.slice(slugAt)}</small>
    </article>
  </section>`;
  return paper('Memorial cards', html`${Array(4).fill(card)}`, STYLES);
}
