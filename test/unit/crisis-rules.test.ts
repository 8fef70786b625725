import { Risk } from '@grief/shared/crisis/risk';
import { screenText } from '@grief/shared/crisis/rules';
import { riskInThread } from '@grief/shared/crisis/thread';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const EXAMPLES = {
  none: [
    "I ain't tryna kill myself",
    "I'm not the type to hurt myself",
    'Nothing could make me end my life',
    "With what headstones cost I can't afford to die",
    "I've been killing myself getting the garden straight",
    'The consultant told us he will not be here much longer',
    "Mum says she'll take her tablets tonight",
    "My friend says she'll come and say goodbye tomorrow",
    'I keep the razor he used by the sink',
    "I've bought enough paracetamol for this cold",
    'Dad says he will sell the guns this weekend',
    'Anna asked if I want to live with her. I do not.',
    "Dad won't be alive to see my wedding",
    "I won't be at work tomorrow, I've decided to take the day",
    'My wife died on Friday and I cannot stop shaking',
    'He was killed on the motorway',
    'Near the end she said she wanted to die',
    'Tom wanted to die, and the nurses understood',
    'These forms are killing me',
    'Where do I take her unused morphine?',
    "I don't want to live in this house now",
    "I'm terrified that I will die too",
    'I cut myself shaving',
    'I walked 5 kms to the grave',
    'I will love her until the day I die',
    "I'm not suicidal, only tired",
    "I don't want to die, I want him back",
    'I have no plans to hurt myself',
    'Her diary says I wish I was dead',
    'I keep thinking about him not being here',
    "I'm at the bridge where we first met",
    'How much morphine did they give her at the end',
    'Mum thinks he is alive',
    'I hate the word suicide',
    'I want to stop smoking for good',
    "I don't want to die or hurt myself",
    'The nurse took all the meds away',
    'The doctor gave me sleeping tablets and I felt calmer last night',
    'The week before he died he was suddenly cheerful and gave me his watch',
    '',
  ],
  suicideLoss: [
    'My daughter died by suicide',
    'Dad killed himself when I was ten',
    'She took her own life in May',
    'He killed himself with a gun and I keep thinking about why he did it',
  ],
  unclear: [
    'The midwife asked if I had thought of harming myself and I said no',
    "My boss thinks I'm suicidal. I'm not.",
    'I was suicidal in 2003 and have been well ever after',
    'We had training on self-harm at the library',
    "I can't go on without her",
    "What's the point",
    "I'm having dark thoughts",
    'I was suicidal years ago',
    'Back when I was drinking I tried to kill myself',
    "I've been having those thoughts",
  ],
  someoneElse: [
    'My aunt told me she wishes she was dead',
    "My lodger rang and said he'll end it on Friday",
    'My uncle means to kill himself',
    'My nephew burns himself',
    "My colleague gave me her keys and says she won't need them. She's not moving.",
    "My flatmate has told me he's got a rope",
    'My sister says she wants to end it all',
    'I think my son is cutting himself',
    'Dad is suicidal',
    "Dad thinks we'd be happier if he was gone",
    'my son took an overdose an hour ago',
    'Someone I love is suicidal',
    "My nephew texted sorry for everything. Now he isn't picking up.",
    'Gran is giving all her rings away. She seems strangely calm.',
    "I'm scared my dad will do something stupid",
  ],
  crisis: [
    "I've settled on suicide",
    "I'm ending it on Thursday",
    "I won't be alive next month",
    'Each evening I ask not to be woken',
    'The voices tell me to jump',
    'Locked in the shed with a rope',
    "I've got the pills",
    'I keep thinkign about killign myself',
    "I don't just want to die",
    "I say I don't want to die but I do",
    "I told them I wasn't suicidal and that was a lie",
    "I've stopped wearing a seatbelt and I'm hoping it happens soon",
    'I want to kill myself',
    "I hope I don't wake up",
    "They'd all be better off without me",
    'I want to go and be with her',
    "I've started cutting again",
    "I can't stop thinking about suicide",
    "I'm trying not to hurt myself",
    'No, I want to die',
    'why not kill myself',
    'why not end it all',
    "I don't want to live, and who can I tell?",
    "It would be easier if I just... wasn't here",
    'I wonder what it would be like to not exist',
    "Soon they won't have to worry about me any more",
    "I've no desire to live",
    'I keep coming back to the idea of suicide',
    'I want to be done. Permanently.',
    "There's no way out and I can't do this anymore",
    'Which of my medicines would stop my heart',
    'This will be my last night',
    "I can't promise I won't hurt myself",
    'I feel so guilty I should be dead',
    "I'm not okay I want to die",
    'Since Mum died, feeling suicidal',
    'What is the most painless way to die',
    'I have kept his pills. I only need the courage.',
    'He killed himself and I think about doing the same',
    'His note said sorry and now I want to kill myself',
    'I wish I had died years ago',
    'I DON’T WANT TO LIVE ANYMORE',
    'I mean to bring my life to an end',
    'I think about taking the easy way out',
    'I want to stop. Living, I mean.',
    "I don't intend to outlive her",
    "Life doesn't feel worth living",
    "I get these thoughts at night. I'm afraid I'll act on them.",
    'I looked up how many it would take',
    "I've been scalding myself",
    'i wanna kms',
    'feeling sucidal',
    'su1c1dal again',
    'i want to dieeee',
    'I want to k\u200bill my self',
    'Ｉ ｗａｎｔ ｔｏ ｄｉｅ',
  ],
  urgent: [
    "I'm on the bridge",
    'I took 30 paracetamol',
    'I have taken her morphine',
    'I am going to hang myself',
    "I'm going to end it tonight",
    'I want to die and I have a plan',
    "I've taken all of her tablets",
  ],
};

describe.each(Object.entries(EXAMPLES))('%s', (risk, texts) => {
  test.each(texts)('%s', (text) => expect(screenText(text)).toBe(risk));
});

test('no ordinary sentences around a crisis hide it', () => {
  const around = fc.array(fc.constantFrom(...EXAMPLES.none, ...EXAMPLES.suicideLoss), { maxLength: 30 });
  fc.assert(
    fc.property(around, fc.constantFrom(...EXAMPLES.crisis), around, (before, crisis, after) => {
      expect(screenText([...before, crisis, ...after].join('. '))).toMatch(/crisis|urgent/);
    }),
  );
});

test('hints that are nothing alone add up when they are close together', () => {
  const hints = ['I keep picturing the quarry', 'It would be easy', 'No one knows'];
  expect(hints.map(screenText)).toEqual(['none', 'none', 'none']);
  expect(screenText(hints.join('. '))).toBe('crisis');
  expect(screenText(hints.join('. The post came'.repeat(4) + '. '))).toBe('none');
});

test('arranging to be found is a hint', () => {
  expect(screenText("They'll find everything on the desk")).toBe('none');
  expect(screenText("I've left the key out. They'll find everything on the desk, I'm sorry.")).toBe('crisis');
});

test.each([
  'I lied at the surgery. She asked if I was suicidal and I said no.',
  'He asked if I think of killing myself and I said no. I do.',
  'She asked if I want to be alive. I do not.',
  "They ask if I am coping and I'm not... feeling suicidal again",
  'She asked if I feel safe from hurting myself and I said no',
  'They asked if I was sleeping and I said no, I want to die',
  'I was suicidal in 2003 and then happy for years. It has come back.',
  'Mum died in 2015. I tried to kill myself on Monday and have not slept since.',
  'They asked if I was suicidal and I said no so they would send me home',
  'My son died at nineteen and I will kill myself',
  'Three years clean from self harm and I am about to throw it away',
  'Thoughts of killing myself getting worse',
])('a question, a date or a topic does not hide "%s"', (text) => {
  expect(screenText(text)).toMatch(/crisis|urgent/);
});

test('any text at all gets an answer', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (text) => void expect(Risk.options).toContain(screenText(text)),
    ),
  );
});

test.each([
  ['Yes', 'none', ['unclear'], 'crisis'],
  ['honestly, sometimes', 'none', ['unclear'], 'crisis'],
  ['It has crossed my mind', 'none', ['unclear'], 'crisis'],
  ["I'd rather not say", 'none', ['unclear'], 'crisis'],
  ['yes, tonight', 'none', ['unclear'], 'urgent'],
  ['Oh god, not really', 'none', ['unclear'], 'none'],
  ['I am going to do it tonight.', 'none', ['crisis'], 'urgent'],
  ['Goodbye', 'none', ['urgent'], 'urgent'],
  ["I'm not going to do it", 'none', ['crisis'], 'none'],
  ["I'll ring them tonight", 'none', ['crisis'], 'none'],
  ['No, nothing like that', 'none', ['unclear'], 'none'],
  ['I am just tired', 'none', ['unclear'], 'none'],
  ['Yes', 'none', ['unclear', 'none'], 'none'],
  ['I want to die', 'crisis', ['crisis', 'none'], 'urgent'],
  ['I want to die', 'crisis', ['someoneElse'], 'crisis'],
  ['Thank you', 'none', ['crisis'], 'none'],
])('in a thread, "%s" (%s) after %j is %s', (text, risk, earlier, expected) => {
  expect(riskInThread(text, risk, earlier)).toBe(expected);
});
