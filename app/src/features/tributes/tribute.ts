import { addMonths, formatDay } from '@grief/shared/dates';
import { html, richTextHtml } from '@grief/shared/html';
import type { TributeDraft, Wording } from '@grief/shared/records/tribute-draft';
import { fromPlainText, toPlainText } from '@grief/shared/rich-text';
import { countWords, NOTICE_WORDS } from '@grief/shared/tributes/plain-draft';
import type { Saved } from '../../data/records/shelf';
import type { Option } from '../../ui/choice';
import { paper } from '../../ui/paper';

const WORDS_A_MINUTE = 120;

export const LENGTHS: Record<TributeDraft['type'], Option<number>[]> = {
  obituary: [
    { value: NOTICE_WORDS, label: 'A short notice', hint: `About ${NOTICE_WORDS} words: just the facts` },
    { value: 200, label: 'For a newspaper', hint: 'About 200 words. Papers often charge by length' },
    { value: 400, label: 'A fuller account', hint: 'About 400 words' },
    { value: 700, label: 'A long one, for online', hint: 'About 700 words' },
  ],
  eulogy: [3, 5, 8].map((minutes) => ({
    value: minutes * WORDS_A_MINUTE,
    label: `${minutes} minutes`,
    hint: `About ${minutes * WORDS_A_MINUTE} words`,
  })),
};

/** What a Person's details already answer. */
export function aboutPerson(
  person: Saved<'person'> | undefined,
): Pick<TributeDraft, 'personId' | 'forBaby' | 'answers'> {
  const { name = '', birthDate, deathDate, relationship } = person?.data ?? {};
  const years = birthDate && deathDate ? parseInt(deathDate) - parseInt(birthDate) : 0;
  const age = birthDate && deathDate && addMonths(birthDate, 12 * years) > deathDate ? years - 1 : years;
  return {
    personId: person?.id ?? null,
    forBaby: relationship === 'baby',
    answers: { name, age: age > 0 ? String(age) : '', died: deathDate ? formatDay(deathDate) : '' },
  };
}

export function blankTribute(type: TributeDraft['type'], person: Saved<'person'> | undefined): TributeDraft {
  const targetWords = type === 'eulogy' ? 3 * WORDS_A_MINUTE : 200;
  return {
    ...aboutPerson(person),
    type,
    tone: 'warm',
    targetWords,
    body: fromPlainText(''),
    byAi: false,
    earlier: [],
    createdAt: new Date().toISOString(),
  };
}

export function titleOf({ type, answers }: TributeDraft): string {
  const kind = type === 'eulogy' ? 'Eulogy' : 'Obituary';
  return answers.name?.trim() ? `${kind} for ${answers.name.trim()}` : kind;
}

export function hasWords({ body }: Wording): boolean {
  return toPlainText(body).trim() !== '';
}

/** Puts other words in the editor, and keeps those that were there among the earlier versions. */
export function replacing({ body, byAi, earlier }: TributeDraft, next: Wording): Partial<TributeDraft> {
  const versions = [{ body, byAi, keptAt: new Date().toISOString() }, ...earlier];
  const differs = (version: Wording): boolean => JSON.stringify(version.body) !== JSON.stringify(next.body);
  return {
    body: next.body,
    byAi: next.byAi,
    earlier: versions.filter((version) => hasWords(version) && differs(version)),
  };
}

export function describeLength({ type, body, targetWords }: TributeDraft): string {
  const words = countWords(toPlainText(body));
  const minutes = Math.max(1, Math.round(words / WORDS_A_MINUTE));
  const aloud =
    type === 'eulogy' ? ` About ${minutes === 1 ? 'a minute' : `${minutes} minutes`} to read aloud.` : '';
  const advice =
    words > 0 && words < 0.8 * targetWords && targetWords > NOTICE_WORDS
      ? ' Shorter is fine. For more, add a story.'
      : '';
  return `${words} words, of the ${targetWords} you are aiming for.${aloud}${advice}`;
}

/** A eulogy is set large, with no paragraph split between pages, to be read through tears. */
export function tributeOnPaper(tribute: TributeDraft): string {
  const large = html`<style>
    body {
      font-size: 20pt;
      line-height: 1.7;
    }
    p {
      margin: 1em 0;
      break-inside: avoid;
    }
    @page {
      @bottom-right {
        content: counter(page);
        font:
          14pt Georgia,
          serif;
      }
    }
  </style>`;
  const title = titleOf(tribute);
  return paper(
    title,
    html`<h1>${title}</h1>
      ${richTextHtml(tribute.body)}`,
    tribute.type === 'eulogy' ? large : undefined,
  );
}
