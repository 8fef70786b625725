import { localDay } from '@grief/shared/dates';
import { html, richTextHtml, type Html } from '@grief/shared/html';
import { datesOf } from '@grief/shared/life-dates';
import type { DataOf } from '@grief/shared/records/kinds';
import { MOODS } from '@grief/shared/records/writing';
import { nameOf } from '../../../data/people';
import { promptById } from '../../../data/prompts';
import type { Gathered } from './gather';
import { photoPath } from './page';

type Fact = string | false | null | undefined;

// `formatDay` makes a formatter for each call, which over a long journal takes longer than writing its pages.
const days = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
const inWords = (day: string): string => days.format(new Date(day));
const dayOf = (instant: string): string => inWords(localDay(new Date(instant)));
const joined = (...facts: Fact[]): string => facts.filter(Boolean).join(' · ');
const heading = (text: string): Html => html`<h2>${text}</h2>`;
const subheading = (text: string): Html => html`<h3>${text}</h3>`;
const words = (text: Fact): Html => html`${text && html`<p>${text}</p>`}`;
const aside = (text: Fact): Html => html`${text && html`<p class="soft">${text}</p>`}`;
const photo = (id: string | null): Html =>
  html`${id && html`<img src="${photoPath(id)}" alt="Photo" loading="lazy" />`}`;
const list = (lines: string[]): Html =>
  html`<ul>
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ul>`;
const all = (...parts: Html[]): Html => html`${parts}`;

export function person(data: DataOf<'person'>): Html {
  return all(heading(nameOf(data)), aside(datesOf(data)), photo(data.photoId));
}

export function checkIn({ date, mood, emotions, note, promptId }: DataOf<'checkIn'>): Html {
  return all(
    heading(inWords(date)),
    aside(joined(MOODS[mood], ...emotions)),
    aside(note && promptById(promptId)?.text),
    words(note),
  );
}

export function journalEntry({ title, date, mood, tags, promptId, body }: DataOf<'journalEntry'>): Html {
  const day = inWords(date);
  return all(
    heading(title || day),
    aside(joined(title && day, mood && MOODS[mood], ...tags)),
    aside(promptById(promptId)?.text),
    richTextHtml(body),
  );
}

export function letter({ title, createdAt, body }: DataOf<'letter'>, to: string | undefined): Html {
  return all(
    heading(title || 'A letter'),
    aside(joined(to && `To ${to}`, dayOf(createdAt))),
    richTextHtml(body),
  );
}

export function tribute({ type, createdAt, body, answers, earlier }: DataOf<'tributeDraft'>): Html {
  return all(
    heading(joined(type === 'eulogy' ? 'Eulogy' : 'Obituary', answers.name)),
    aside(dayOf(createdAt)),
    richTextHtml(body),
    subheading('Your answers'),
    ...Object.values(answers).map(words),
    ...earlier.map((draft) => all(subheading('An earlier draft'), richTextHtml(draft.body))),
  );
}

export function carePlanWeek(week: number, items: DataOf<'carePlanItem'>[]): Html {
  const steps = items.filter((item) => item.week === week).sort((a, b) => a.order - b.order);
  return all(heading(`Week ${week}`), list(steps.map(({ text, done }) => joined(text, done && 'Done'))));
}

export function hardDate({ label, date, yearly }: DataOf<'hardDate'>): Html {
  return all(heading(label), aside(joined(inWords(date), yearly && 'Every year')));
}

export function conversation({ thread, messages }: Gathered['conversations'][number]): Html {
  const turns = messages.map(({ role, text }) => [
    subheading(role === 'user' ? 'You' : 'The AI'),
    words(text),
  ]);
  return all(heading(thread.title), aside(dayOf(thread.createdAt)), words(thread.summary), html`${turns}`);
}

export function memory({ about, createdAt, text, photoId }: Gathered['memories'][number]): Html {
  return all(heading(joined(about, dayOf(createdAt))), photo(photoId), words(text));
}

export function space({ title, members, funeral, memorial }: Gathered['spaces'][number]): Html {
  const { plan, tasks, costs } = funeral;
  const amount = (label: string, hundredths: number | null): Fact =>
    hundredths !== null && `${label} ${(hundredths / 100).toFixed(2)} ${plan.currency ?? ''}`.trim();
  return all(
    heading(title),
    aside(joined(...members.map(({ name }) => name))),
    subheading('Funeral plan'),
    aside(
      joined(
        plan.date && inWords(plan.date),
        plan.time,
        plan.venue,
        plan.officiant,
        amount('Budget', plan.budget),
      ),
    ),
    words(plan.notes),
    list(
      tasks.map((task) =>
        joined(task.title, task.due && inWords(task.due), task.status === 'done' && 'Done'),
      ),
    ),
    list(
      costs.map((cost) =>
        joined(cost.title, amount('Quoted', cost.quote), amount('Cost', cost.actual), cost.paidBy),
      ),
    ),
    subheading('Memorial page'),
    aside(memorial.headline),
    words(memorial.bio),
    ...memorial.stories.map((story) => all(words(story.text), aside(story.author))),
  );
}
