import { localDay } from '@grief/shared/dates';
import { html, richTextHtml, type Html } from '@grief/shared/html';
import { derivedId } from '@grief/shared/ids';
import { datesOf } from '@grief/shared/life-dates';
import type { DataOf } from '@grief/shared/records/kinds';
import type { AnswerId } from '@grief/shared/records/tribute-draft';
import { MOODS } from '@grief/shared/records/writing';
import { QUESTIONS } from '@grief/shared/tributes/questions';
import { GUIDES } from '../../../data/checklist-guides';
import { planSteps } from '../../../data/checklist-plan';
import { nameOf } from '../../../data/people';
import { promptById } from '../../../data/prompts';
import type { Gathered } from './gather';
import {
  all,
  aside,
  dayOf,
  heading,
  inWords,
  joined,
  list,
  photo,
  subheading,
  words,
  type Fact,
} from './parts';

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
    ...Object.entries(answers).map(([id, answer]) =>
      all(aside(answer && QUESTIONS[id as AnswerId].label), words(answer)),
    ),
    ...earlier.map((draft) => all(subheading('An earlier draft'), richTextHtml(draft.body))),
  );
}

export function carePlanWeek(week: number, items: DataOf<'carePlanItem'>[]): Html {
  const steps = items.filter((item) => item.week === week).sort((a, b) => a.order - b.order);
  return all(heading(`Week ${week}`), list(steps.map(({ text, done }) => joined(text, done && 'Done'))));
}

export function checklist(
  answers: Gathered['records']['checklist'][number],
  records: Gathered['records'],
): Html {
  const about = records.person.find(({ id }) => derivedId(id, 'checklist') === answers.id);
  const ticks = records.checklistTick.filter(({ checklistId, done }) => done && checklistId === answers.id);
  const steps = planSteps(answers, localDay()).map(({ id, title }) =>
    joined(title, ticks.some(({ stepId }) => stepId === id) && 'Done'),
  );
  return all(heading(joined(about && nameOf(about), GUIDES[answers.diedIn].name)), list(steps));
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

export function space({
  title,
  members,
  funeral,
  memorial,
  visitorMemories,
}: Gathered['spaces'][number]): Html {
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
    ...memorial.photos.map(({ caption }) => aside(caption)),
    words(memorial.serviceNotes),
    ...visitorMemories.map(({ text, name }) => all(words(text), aside(`${name}, a visitor`))),
  );
}
