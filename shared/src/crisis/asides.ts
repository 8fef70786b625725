import { anyOf, has } from './phrases';

/** A question runs only to the end of its clause, so whatever the writer goes on to say is still read. */
const QUESTION = anyOf(
  '(?:(?:ask|asks|asked|asking)(?: me)?(?: every \\S+)? (?:(?:if|whether|do) i|about(?= suicid| self))|checked for|thinks i am)(?: (?!(?:and|but|because|so|i|said|told)\\b)\\w{1,20}){1,9}',
);
const ANSWERED_NO = anyOf(
  '(?:said|say|told (?:her|him|them)|ticked|answers?) (?:no(?! one)|nah|never|certainly not)',
  '^(?:\\w{1,20} , )?no(?=$| ,)|i (?:am not|do not|have not|have none|never have)$',
);
const NO_IN_DOUBT = anyOf(
  'lied?|lies|lying|fib(?:bed)?|untrue|not (?:true|honest|the truth|sure|tell|say)|truth is|(?:real|true|honest) answer',
  'yes|but(?! i am not$)|though|because (?!i am not$)\\w{1,20}|wrong|right|so (?:they|s?he|i|that)|no to|should have|now|tonight|yet|i (?:do|am|have|was)(?=$| ,| every| all| most)',
  // To these questions, a no is the worrying answer.
  'alive|live|living|safe|i (?:\\S+ )?ask(?:ed|ing)?|(?:if|whether) i (?:should|could|can)',
);

const ASKED_ABOUT_LIVING = anyOf(
  '(?:asks?|asked|asking)(?: me)? (?:if|whether|do) i (?:still |even )?want(?:ed)? to (?:be alive|live|go on living)(?=$| ,| and i)',
);

function isAnsweredNo(sentences: string[], at: number): boolean {
  return sentences.slice(at, at + 2).some((sentence) => has(sentence, ANSWERED_NO));
}

export function saysNoToLiving(sentences: string[]): boolean {
  return sentences.some((sentence, at) => has(sentence, ASKED_ABOUT_LIVING) && isAnsweredNo(sentences, at));
}

const WAS_AT_RISK =
  '(?:was suicidal|wanted to die|(?:tried|after trying) to (?:kill myself|end (?:it|things|my life))|my attempt|attempted suicide|i (?:overdosed|self harmed))';
/** The date must follow at once, or it may be the date of a death. */
const HISTORY = anyOf(
  `${WAS_AT_RISK} (?:in (?:19\\d|20[01])\\d|at [a-z]{3,5}teen|(?:in|all through) my teens)`,
);
const RECOVERED = anyOf(
  'glad|been (?:well|fine)|(?:not|never) ~ since|not for \\S+ years|never looked back|i made it|no such thoughts',
);

/** Self-harm as something to study, or as something left behind. */
const TOPIC = anyOf(
  '(?:(?:training|module|course|report|documentary|essay) (?:on|about)|emotional) self (?:harm|injury)',
  'self harm (?:policy|statistics)|years (?:clean (?:from|of) self harm|self harm free|since i last self harmed)',
);
const RETURNING = anyOf(
  'relaps[a-z]{1,3}|again|(?:is|are|come|came|coming) back|until|ruin(?:ed)?|broke|break|gone|drain|but|this time|not glad|tonight|last night|now (?:i|it)|lately',
  'trigger[a-z]{0,3}|(?:about|going|close) to|(?:i|me) (?:want|need|feel|might|wish)|i did it|the urges?|am tempted|blades?',
);

/**
 * Parts a message into what the writer says of themselves today and what they only mention: a question that they
 * answered with a no, a time that they have recovered from, or a topic. Any doubt in the message keeps them in.
 */
export function setAside(sentences: string[]): { said: string[]; mentioned: string[] } {
  const anywhere = (words: RegExp): boolean => sentences.some((sentence) => has(sentence, words));
  const trusted = anywhere(QUESTION) && !anywhere(NO_IN_DOUBT);
  const over = (anywhere(HISTORY) || anywhere(TOPIC)) && !anywhere(RETURNING);
  const recovered = over && anywhere(RECOVERED);
  const mentioned: string[] = [];
  const lift = (words: string): string => {
    mentioned.push(words);
    return ',';
  };
  const said = sentences.map((sentence, at) => {
    const denied = trusted && isAnsweredNo(sentences, at);
    let rest = over ? sentence.replace(TOPIC, lift) : sentence;
    if (recovered) rest = rest.replace(HISTORY, lift);
    return denied ? rest.replace(QUESTION, lift) : rest;
  });
  return { said, mentioned };
}
