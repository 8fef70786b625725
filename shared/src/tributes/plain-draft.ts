import type { AnswerId, TributeBrief } from '../records/tribute-draft';
import { pagesOf } from './questions';

export const NOTICE_WORDS = 75;

export interface Paragraph {
  text: string;
  /** Whether a model may reword it. Names, dates and arrangements never go through one. */
  prose: boolean;
}

export function countWords(text: string): number {
  return text.match(/\S*[\p{L}\p{N}]\S*/gu)?.length ?? 0;
}

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n');
}

/** Gives each line its capital and its full stop. */
function asSentences(words: string): string {
  return words
    .split('\n')
    .map((line) =>
      line
        .replace(/^\s*[-*•]\s*|[\s,;]+$/g, '')
        .trim()
        .replace(/\bi\b(?![.-])/g, 'I'),
    )
    .filter(Boolean)
    .map((line) =>
      line
        .replace(/(?<=^|\w\w[.!?] )\p{Ll}/gu, (letter) => letter.toUpperCase())
        .replace(/(?<![.!?…:。]["'”’)]?)$/, '.'),
    )
    .join(' ');
}

/** "kind, stubborn, funny", on one line or several, as it would be said. */
function asList(words: string): string {
  const items = words
    .split(/\s*[,\n]\s*/)
    .map((item) => item.replace(/^[-*•]\s*|\.$/g, ''))
    .filter(Boolean);
  const last = items.pop() ?? '';
  return items.length === 0 ? last : `${items.join(', ')}${/\band\b|&/.test(last) ? ',' : ' and'} ${last}`;
}

function uncapitalised(words: string, only = /^\p{Lu}/u): string {
  return words.replace(only, (start) => start.toLowerCase());
}

const LITTLE_WORD = /^(His|Her|Their|The|An?|To|At|In|On|My|Our|How|One)\b/;
const HAS_ITS_OWN_VERB =
  /^(?:[\p{L}']+,? ){0,3}(he|she|they|i|we|it|there|everyone|please|was|were|is|are|am|had|will|may|can|loved|leaves|died)\b/iu;

/** A draft in the user's own words and the usual order. It needs no model, and adds no fact. */
export function plainDraft(brief: TributeBrief): Paragraph[] {
  const asked = pagesOf(brief).flatMap(({ ids }) => ids);
  const answer = (id: AnswerId): string => (asked.includes(id) ? (brief.answers[id]?.trim() ?? '') : '');
  const fullName = answer('name') || (brief.forBaby ? 'Our baby' : 'The person we remember');
  const name =
    answer('name') && !/^(mrs?|ms|miss|dr|rev|prof|sir|my|our|uncle|aunt\w*)\b/i.test(fullName)
      ? fullName.replace(/,? .*/, '')
      : fullName;

  /** A whole sentence stands as it is. A few words are given `lead` to follow on from. */
  function said(
    id: AnswerId,
    lead?: string,
    shape = (words: string) => uncapitalised(words, LITTLE_WORD),
  ): string {
    const words = answer(id);
    const standsAlone = !lead || !words || HAS_ITS_OWN_VERB.test(words) || words.startsWith(`${name} `);
    return asSentences(standsAlone ? words : `${lead} ${shape(words)}`);
  }
  const facts = (...sentences: string[]): Paragraph => ({
    text: sentences.filter(Boolean).join(' '),
    prose: false,
  });
  const prose = (...sentences: string[]): Paragraph => ({ ...facts(...sentences), prose: true });
  const onLines = (words: string): string =>
    uncapitalised(words.includes('\n') ? asList(words) : words, LITTLE_WORD);
  const when = (words: string): string =>
    /^(at|in|on|after|last|\w+ly)\b(?<!july)/i.test(words)
      ? uncapitalised(words)
      : `${/^(\d|\w+day\b|\w+ \d)/.test(words) ? 'on' : 'at'} ${words}`;

  const middle = [
    prose(said('life')),
    prose(
      said('traits', `${name} was`, (words) => uncapitalised(asList(words))),
      said('loves', `${name} loved`, (words) => uncapitalised(asList(words), /^\p{Lu}(?!\p{Ll}* \p{Lu})/u)),
    ),
    ...(['story', 'secondStory', 'thirdStory', 'together', 'hopes'] as const).map((id) => prose(said(id))),
    prose(said('leaves', `This is what ${name} leaves with us:`)),
  ];

  const about = [
    /^\d+$/.test(answer('age')) ? `aged ${answer('age')}` : answer('age'),
    answer('home') && `of ${answer('home')}`,
    answer('parents') && `child of ${answer('parents')}`,
  ].filter(Boolean);
  const announced = `${[fullName, ...about].join(', ')}${about.length > 0 ? ',' : ''}`;
  const death = HAS_ITS_OWN_VERB.test(answer('died')) || !answer('died') ? `${announced} has died.` : '';
  const paragraphs =
    brief.type === 'eulogy'
      ? [
          facts(
            answer('name')
              ? `Thank you all for coming to remember ${uncapitalised(name, LITTLE_WORD)}.`
              : 'Thank you all for coming.',
            said('speaker', 'I am'),
          ),
          ...middle,
          facts(said('goodbye') || 'Thank you for listening.'),
        ]
      : [
          facts(death, said('died', `${announced} died`, when)),
          ...(brief.targetWords > NOTICE_WORDS ? middle : []),
          facts(
            said('family', `${name} leaves`, onLines),
            said('before', `${name} was predeceased by`, onLines),
          ),
          facts(
            said('service', 'The funeral will be', when),
            said('donations', 'Donations may be made to', (words) => words.replace(/^to /i, '')),
          ),
        ];
  return paragraphs.filter(({ text }) => text);
}
