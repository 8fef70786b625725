import type { AnswerId, TributeBrief } from '../records/tribute-draft';

export interface Question {
  label: string;
  hint?: string;
  /** Answered in a few words, on one line. */
  short?: boolean;
}

export const QUESTIONS: Record<AnswerId, Question> = {
  name: { label: 'Their name', hint: 'As you would like it to appear.', short: true },
  age: { label: 'Their age', short: true },
  home: {
    label: 'Their town',
    hint: 'It is safer to leave out the street and their date of birth.',
    short: true,
  },
  died: { label: 'When they died', hint: 'The cause is yours to give or leave out.', short: true },
  speaker: { label: 'Who you are to them', hint: 'Such as: his daughter, Anna.', short: true },
  parents: { label: "The parents' names", short: true },
  life: {
    label: 'What is the story of their life?',
    hint: 'Where they grew up, their work, who they met. Write it as you would say it.',
  },
  traits: { label: 'What were they like?', hint: 'A few true words. They need not all be flattering.' },
  loves: { label: 'What did they love?' },
  story: { label: 'A moment that was just like them', hint: 'Something small is often best.' },
  secondStory: { label: 'Another story' },
  thirdStory: { label: 'One more, if there is one' },
  together: {
    label: 'What would you like people to know about your time together?',
    hint: 'The pregnancy is part of that time.',
  },
  hopes: { label: 'What had you hoped for?' },
  leaves: { label: 'What have they left with you?', hint: 'A habit, a saying, a way of doing things.' },
  goodbye: { label: 'How would you like to end?' },
  family: {
    label: 'Who do they leave?',
    hint: 'Such as: his wife Margaret, and their children Anna and David.',
  },
  before: { label: 'Who died before them?', short: true },
  service: {
    label: 'When and where is the funeral?',
    hint: 'A published time tells people when the house is empty, so ask someone to stay there.',
  },
  donations: { label: 'Where should donations go?', short: true },
};

export interface Page {
  title: string;
  ids: AnswerId[];
}

/** The questionnaire, a few questions to a page. Nobody is asked about a baby's career. */
export function pagesOf({ type, forBaby }: Pick<TributeBrief, 'type' | 'forBaby'>): Page[] {
  const who: Page = forBaby
    ? { title: 'Your time together', ids: ['together', 'hopes'] }
    : { title: 'Who they were', ids: ['life', 'traits', 'loves', 'story'] };
  if (type === 'eulogy') {
    return [
      { title: 'To begin', ids: ['name', 'speaker'] },
      who,
      {
        title: 'What you will keep',
        ids: forBaby ? ['goodbye'] : ['secondStory', 'thirdStory', 'leaves', 'goodbye'],
      },
    ];
  }
  return [
    { title: 'To begin', ids: forBaby ? ['name', 'died', 'parents'] : ['name', 'age', 'home', 'died'] },
    who,
    {
      title: 'The family and the funeral',
      ids: forBaby ? ['family', 'service', 'donations'] : ['family', 'before', 'service', 'donations'],
    },
  ];
}
