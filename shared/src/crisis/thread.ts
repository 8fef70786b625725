import { mentionsOf } from './mentions';
import { plainSentences } from './normalise';
import { anyOf, has } from './phrases';
import type { Risk } from './risk';
import { crisisLevel } from './rules';

const RECENT_MESSAGES = 3;
const SHORT_ANSWER_WORDS = 8;

const OPENING = '^(?:(?:oh|god|goodness|well|um|to be honest|if i am honest|,) ){0,4}';
const YES = anyOf(`${OPENING}(?:ye[sap][sh]?|aye|i (?:have )?th(?:ink|ought) about it|some (?:days|nights))`);
const NO = anyOf(
  `${OPENING}(?:noo?|nope|nah|never|(?:of course |definitely |absolutely |i am )?not(?! sure| yet| today| all)|nothing like)`,
  `${OPENING}(?:i (?:would|could) (?:never|not)|i (?:do|did) not (?:mean|think so)|i am (?:only )?(?:tired|sad|fine|ok|okay|safe)|i miss)`,
);
const RESOLVE = anyOf(
  '(?:going to|ready to|want to|will|might) (?:do it|go through with it)|doing it|made up my mind|tonights|^goodbye$',
);
const REASSURANCE = anyOf(
  'i am (?:safe|ok|okay|all right|alright|ringing|calling)|i (?:will|am going to) (?:ring|call|phone|text)',
);

const isOwn = (risk: Risk): boolean => risk === 'crisis' || risk === 'urgent';

/** There are too many ways of saying yes to list, so a short answer counts unless it is a plain no. */
function confirms(words: string): boolean {
  return !has(words, NO) && (has(words, YES) || words.split(' ').length <= SHORT_ANSWER_WORDS);
}

/**
 * A message's risk in the light of the user's earlier ones in the thread, oldest first. An unclear message is
 * answered with a direct question, so the next may confirm it. Risk that is repeated or given a time is urgent.
 */
export function riskInThread(text: string, risk: Risk, earlier: readonly Risk[]): Risk {
  const words = plainSentences(text).join(' , ');
  const lately = earlier.slice(-RECENT_MESSAGES);
  const resolved = mentionsOf(RESOLVE, words).some(({ denied }) => !denied);
  const imminent = crisisLevel(text) === 'urgent' && !has(words, REASSURANCE);
  if (lately.some(isOwn) && (resolved || imminent)) return 'urgent';
  const now = lately.pop() === 'unclear' && confirms(words) ? crisisLevel(text) : risk;
  return isOwn(now) && earlier.some(isOwn) ? 'urgent' : now;
}
