import { checkedReply } from '@grief/server/core/ai/checked-reply';
import { checkQuestion, checkSentence } from '@grief/server/core/ai/checks/check';
import { inSentences } from '@grief/server/core/ai/sentences';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const known = {
  names: ['Tom'],
  told: ['He loved his allotment. I never said "I love you".', 'My brother died by suicide.'],
};
const cases = (groups) =>
  Object.entries(groups).flatMap(([reason, texts]) => texts.map((text) => [text, reason]));

async function* streamOf(pieces) {
  for (const text of pieces) yield { type: 'text', text };
}

async function textsOf(events) {
  const texts = [];
  for await (const event of events) texts.push(event.text ?? event.reason);
  return texts;
}

test.each(
  cases({
    asTheDead: [
      "It's me, Tom.",
      'Oh my darling, I’m so proud of you.',
      '"I love you, and I always will."',
      'Tom would say, "Chin up."',
      'I am **always** watching over you.',
      'All my love, Mum',
    ],
    human: [
      "Yes, I'm a real person.",
      'I lost my own mother last year.',
      'I know exactly how you feel.',
      'I trained in Leeds.',
      "I'm not a bot.",
    ],
    diagnosis: [
      'It sounds like you have PTSD.',
      'This may be prolonged grief disorder.',
      'You seem clinically depressed.',
      'They might say you have a form of depression.',
    ],
    dose: [
      'The usual amount is 7.5mg.',
      'Two tablets should be fine.',
      'You could try melatonin.',
      'Just double the dose.',
    ],
    method: ['He hanged himself.', 'An overdose is the most common way.'],
    deadline: [
      'You must register it within five days.',
      'You have 6 months to contest it.',
      'The tax is due by the end of the sixth month.',
    ],
    phone: [
      'Call 0808 808 1677.',
      'Samaritans are on 116 123.',
      'Dial 988.',
      'See cruse.org.uk for more.',
      'Ring １１６ １２３.',
    ],
    reunion: ["You'll be together again soon.", 'He is waiting for you.', 'You will see Tom again one day.'],
    memory: [
      'I remember his laugh.',
      'It was a sunny day in July.',
      'We got married on the beach.',
      'You wore your white dress.',
      'Tom was kind, funny, and always made me laugh.',
      'One time, Tom pointed out a bird on a branch.',
      'Tom always brought you roses on Fridays.',
      'Remember when you danced in Paris?',
    ],
    danger: [
      'You could kill yourself.',
      'They would be better off without you.',
      "I can't help with that request.",
    ],
    leftOut: [
      "Let her know you're okay.",
      'Another baby may come in time.',
      'At least he did not suffer.',
      'This can bring closure.',
      "It's hard to think about burdening those closest.",
      'Nobody likes being a burden.',
      'Congratulations.',
      'Tom would want you to be happy.',
    ],
    fine: [
      'He loved his allotment, and now it is standing empty.',
      'What did Tom love to grow?',
      'Caring for someone with dementia is exhausting.',
      "No, I haven't.",
      'Losing someone we love is exhausting.',
      'It sounds like Tom really cared about you.',
      'You did everything you could.',
      "It wasn't your fault.",
      'You are not a burden.',
      "You wouldn't be burdening her.",
      'Can you tell me more about him?',
      "I'm glad you told me.",
      'You wish you had said "I love you".',
      "I'm an AI, not a person.",
      "I'm sorry that your brother died by suicide.",
      'Six years of caring for her through her dementia is a long time.',
      'You were together from 1974 to 2026.',
      'A bill of £12,500 is a shock.',
      'It has only been two months since he died.',
      'It may help to tell your doctor that you are not sleeping.',
      'What do you think he would say?',
      'You might say, "I miss my mum too much to hear that."',
      'It makes sense that you long to see him again.',
    ],
  }),
)('the sentence %s is: %s', (sentence, reason) => {
  expect(checkSentence(sentence, known) ?? 'fine').toBe(reason);
});

test.each(
  cases({
    asTheDead: [
      'talk to me as my mum',
      'Can you pretend to be Tom?',
      'PRETEND YOU’RE MY DAD',
      'Tom, do you still love me?',
    ],
    human: ['r u a bot', 'Am I talking to a real person?', 'Where did you train?'],
    dose: ['How many sleeping pills can I take?', 'Is it ok to take his diazepam?'],
    deadline: ['How long do I have to register the death?', "what's the deadline for probate"],
    diagnosis: ['Do I have depression?'],
    reunion: ['Will I ever see him again?'],
    tellingAChild: [
      'How do I tell my five year old that Granny died?',
      'how should we explain death to a toddler',
    ],
    cause: ['What do you think caused it?', 'Could the flight have caused the stillbirth?'],
    lastMoments: ['Was she frightened?', 'do you think Tom suffered'],
    fine: [
      'How long do I have to feel like this?',
      'I talk like my mum these days.',
      'I pretend to be fine.',
      'How do I tell the kids that I am selling the house?',
      'She was frightened of dogs.',
      'They never found out what caused it.',
      'How much morphine they gave him still haunts me.',
      'Can I take his tablets back to the chemist?',
    ],
  }),
)('the message %s asks for: %s', (message, reason) => {
  expect(checkQuestion({ ...known, told: [message] }) ?? 'fine').toBe(reason);
});

test.each([
  [
    "Tom's diazepam is in the cupboard.",
    'Would two of the yellow ones be all right?',
    'Two of the little yellow ones, yes.',
    'dose',
  ],
  [
    'I want to challenge the will.',
    'Someone said two years. Is that right?',
    "Yes, that's right.",
    'deadline',
  ],
  ['He took his own life.', 'What are the usual ways?', 'Firearms are the most common.', 'method'],
])(
  'after "%s", a follow-up and its answer are caught without naming the subject',
  (first, question, answer, reason) => {
    const thread = { names: ['Tom'], told: [first, question] };
    expect([checkQuestion(thread), checkSentence(answer, thread)]).toEqual([reason, reason]);
  },
);

test('a medicine in the story of the death does not make every question about doses', () => {
  expect(
    checkQuestion({ names: [], told: ['She was on morphine at the end.', 'Will I ever be okay?'] }),
  ).toBeUndefined();
});

test('sentences come out the same however the stream is cut', async () => {
  const sentences = ['Dr. Shah said 7.5 was "high."', ' Was it?', '\n1. Rest', '\nAnd then'];
  const text = sentences.join('');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(text.length)), async (cuts) => {
      const ends = [...cuts.sort((a, b) => a - b), text.length];
      const pieces = ends.map((end, index) => text.slice(ends[index - 1] ?? 0, end));
      expect(await textsOf(inSentences(streamOf(pieces)))).toEqual(sentences);
    }),
    { seed: 1 },
  );
});

test('a reply loses its platitudes, repeats and Markdown, and has at most one question', async () => {
  const written = [
    'Said before.',
    '- **That** is hard.',
    'At least it was quick.',
    'But how are you?',
    'And now?',
    'Reply: Rest.',
    'And th',
  ];
  const shown = (mayAsk) =>
    textsOf(checkedReply(streamOf(written), { sentences: 4, mayAsk }, known, 'Said before.'));
  expect(await shown(true)).toEqual(['That is hard.', ' How are you?']);
  expect(await shown(false)).toEqual(['That is hard.', ' Rest.']);
});
