import type { AnswerId, TributeBrief } from '../records/tribute-draft';
import {
  completed,
  following,
  FULL_STOP,
  isSentence,
  listed,
  uncapitalised,
  whenOrWhere,
  withSubject,
  type Lead,
} from './phrases';
import { pagesOf } from './questions';
import { asList, asName, asSentences, tidied } from './tidy';

export const NOTICE_WORDS = 75;

export interface Paragraph {
  text: string;
  /** Whether a model may reword it. Names, dates and arrangements never go through one. */
  prose: boolean;
}

interface Answers {
  answer(id: AnswerId): string;
  /** An answer in whole sentences. */
  said(id: AnswerId, complete: Lead['complete'], subject?: string): string;
  fullName: string;
  name: string;
  /** "He" or "She" if the answers make it plain, and otherwise the name again. */
  again: string;
}

const TITLE =
  /^(\w|mrs?|ms|miss|dr|fr|rev\w*|prof|sir|dame|father|sister|rabbi|imam|my|our|the|baby|uncle|aunt\w*|gran(ny|d\w+)?|nan+[ay]?)[. ]/i;
const RELATION =
  /^((eldest|oldest|youngest|younger|older|big|little|only|best|old) )?((grand|step|god)?(son|daughter)|wife|husband|partner|brother|sister|mother|father|m[uo]m|dad|niece|nephew|cousin|friend|neighbou?r|colleague)\b/i;
const NATIONALITY =
  /^(Irish|Welsh|Scot|English|British|Italian|French|American|Yorkshire|Catholic|Christian|Jewish|Muslim)/;

export function countWords(text: string): number {
  return text.match(/\S*[\p{L}\p{N}]\S*/gu)?.length ?? 0;
}

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n');
}

function facts(...sentences: string[]): Paragraph {
  return { text: sentences.filter(Boolean).join(' '), prose: false };
}

function prose(...sentences: string[]): Paragraph {
  return { ...facts(...sentences), prose: true };
}

function read(brief: TributeBrief): Answers {
  const asked = pagesOf(brief).flatMap(({ ids }) => ids);
  const answer = (id: AnswerId): string => (asked.includes(id) ? tidied(brief.answers[id]) : '');
  const typed = /^(my|our) /i.test(answer('name')) ? uncapitalised(answer('name')) : asName(answer('name'));
  const fullName = typed || (brief.forBaby ? 'our baby' : 'the person we remember');
  const nickname = /["“(](\p{L}+)["”)] /u.exec(fullName)?.[1];
  const name = nickname ?? (TITLE.test(fullName) ? fullName : fullName.replace(/,? .*/, ''));
  const whose = (['speaker', 'family', 'loves'] as const).map(answer).join('\n');
  const [his, her] = [/^his /im.test(whose), /^her /im.test(whose)];
  return {
    answer,
    said: (id, complete, subject = name) => completed(answer(id), { name, subject, complete }),
    fullName,
    name,
    again: his === her ? name : his ? 'He' : 'She',
  };
}

function announcement({ answer, fullName, name }: Answers): Paragraph {
  const [age, home] = [answer('age').replace(/^aged? | ?(years?|yrs)( old)?$|\.$/gi, ''), answer('home')];
  const [, verb = 'died', when = ''] =
    /^(?:(?:s?he )?(died|passed away|passed|(?:was )?(?:stillborn|born(?: sleeping| asleep)?))\b ?)?([^]*)/i.exec(
      answer('died'),
    ) ?? [];
  const apart = [when, age, home].filter((words) => isSentence(words, name));
  const inLine = (words: string): string => (apart.includes(words) ? '' : words);
  const about = [
    inLine(age) && `aged ${uncapitalised(age)}`,
    inLine(home) && `of ${asName(home.replace(/^(of|from|in) |\.$/gi, ''))}`,
    answer('parents') && `child of ${asName(answer('parents'))}`,
  ].filter(Boolean);
  const who = about.length > 0 ? `${[fullName, ...about].join(', ')},` : fullName;
  const did = verb.toLowerCase().replace(/^(still)?born/, 'was $&');
  const what = inLine(when) ? `${did} ${whenOrWhere(when)}` : did.replace(/^(?!was)/, 'has ');
  return facts(asSentences([`${who} ${what}`, ...apart].join('\n')));
}

function whoTheyWere({ answer, said, name, again }: Answers): Paragraph[] {
  const life = answer('life')
    .split('\n')
    .flatMap((line) => line.split(FULL_STOP))
    .map((words, index) => withSubject(words, index === 0 ? name : again));
  const trait = (words: string): string => (NATIONALITY.test(words) ? words : uncapitalised(words));
  const next = answer('traits') ? again : name;
  const led = (id: AnswerId, opening: RegExp, lead: string): Paragraph =>
    prose(asSentences(answer(id).replace(opening, (start) => `${lead} ${uncapitalised(start)}`)));
  return [
    prose(asSentences(life.join('\n'))),
    prose(
      said('traits', (lines) => `${name} was ${listed(lines, trait)}`),
      said('loves', (lines) => `${next} loved ${listed(lines)}`, next),
    ),
    ...(['story', 'secondStory', 'thirdStory', 'together'] as const).map((id) =>
      led(id, /^(the|that) time (s?he|when)\b/i, 'We remember'),
    ),
    led('hopes', /^(to|that (s?he|they|we|I))\b/i, 'We had hoped'),
    prose(said('leaves', (lines) => `This is what ${name} leaves with us: ${asList(lines.map(following))}`)),
  ];
}

function donations(words: string): string {
  if (/flowers|donat/i.test(words)) return words;
  return `Donations may be made to ${following(words.replace(/^to |,? please$/gi, ''))}`;
}

function funeral(words: string): string {
  if (/^(tb[acd]|to be \w+|not (yet )?(decided|arranged|known)( yet)?)$/i.test(words))
    return 'Details of the funeral will follow';
  const [, event = 'funeral', rest = words] =
    /^(?:the )?((?:funeral|memorial|requiem|graveside) (?:service|mass)|funeral|service|burial|cremation|celebration of life)\b[:,]? (.+)/i.exec(
      words,
    ) ?? [];
  const standsAlone = /^(no|a private|private \w+|family|visitation|viewing|wake|reposing|mass)\b/i.test(
    words,
  );
  return standsAlone ? words : `The ${event.toLowerCase()} will be ${whenOrWhere(rest)}`;
}

function arrangements({ said, name, again }: Answers): Paragraph[] {
  const people = (lines: string[]): string =>
    asList(
      lines.map((line) => following(line.replace(/^(survived|predeceased|preceded in death) by /i, ''))),
    );
  const family = said('family', (lines) => `${name} is survived by ${people(lines)}`);
  return [
    facts(
      family,
      said('before', (lines) => `${family ? again : name} was predeceased by ${people(lines)}`),
    ),
    facts(
      said('service', (lines) => funeral(lines.map(following).join(', '))),
      said('donations', (lines) => donations(lines.join(', '))),
    ),
  ];
}

function welcome({ answer, said, name }: Answers): Paragraph {
  const whose = answer('name') ? `${name}'s` : 'their';
  const speaker = (words: string): string =>
    RELATION.test(words) && !/ of /.test(words) ? `${whose} ${uncapitalised(words)}` : following(words);
  return facts(
    `Thank you all for coming${answer('name') && ` to remember ${name}`}.`,
    said('speaker', (lines) => `I am ${speaker(lines.join(', '))}`),
  );
}

/** A draft in the user's own words and the usual order. It needs no model, and adds no fact. */
export function plainDraft(brief: TributeBrief): Paragraph[] {
  const answers = read(brief);
  const middle = brief.type === 'eulogy' || brief.targetWords > NOTICE_WORDS ? whoTheyWere(answers) : [];
  const paragraphs =
    brief.type === 'eulogy'
      ? [
          welcome(answers),
          ...middle,
          facts(asSentences(answers.answer('goodbye')) || 'Thank you for listening.'),
        ]
      : [announcement(answers), ...middle, ...arrangements(answers)];
  return paragraphs.filter(({ text }) => text);
}
