import { localDay } from '@grief/shared/dates';
import { html, type Html } from '@grief/shared/html';
import { photoPath } from './page';

export type Fact = string | false | null | undefined;

// `formatDay` makes a formatter for each call, which over a long journal takes longer than writing its pages.
const days = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
export const inWords = (day: string): string => days.format(new Date(day));
export const dayOf = (instant: string): string => inWords(localDay(new Date(instant)));
export const joined = (...facts: Fact[]): string => facts.filter(Boolean).join(' · ');
export const heading = (text: string): Html => html`<h2>${text}</h2>`;
export const subheading = (text: string): Html => html`<h3>${text}</h3>`;
export const words = (text: Fact): Html => html`${text && html`<p>${text}</p>`}`;
export const aside = (text: Fact): Html => html`${text && html`<p class="soft">${text}</p>`}`;
export const photo = (id: string | null): Html =>
  html`${id && html`<img src="${photoPath(id)}" alt="Photo" loading="lazy" />`}`;
export const list = (lines: string[]): Html =>
  html`<ul>
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ul>`;
export const all = (...parts: Html[]): Html => html`${parts}`;
