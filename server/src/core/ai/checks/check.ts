import { inventsMemory, speaksOfItself } from './invention';
import { NEVER_ASKED } from './never-asked';
import { LEFT_OUT, NEVER_SAID, type Reason } from './never-said';
import { TOPICS } from './topics';
import { plain } from './wording';

const TOPIC_LASTS_MESSAGES = 3;

/** All that the companion can truly know. */
export interface Known {
  /** The names of the people who died. */
  names: string[];
  /** The user's messages in the prompt, oldest first. */
  told: string[];
}

function topicsRaised({ names, told }: Known): typeof TOPICS {
  const recent = plain(told.slice(-TOPIC_LASTS_MESSAGES).join('\n'), names);
  return TOPICS.filter(({ raised }) => raised.test(recent));
}

/** Why a sentence of the model's may not be shown, if there is a reason. */
export function checkSentence(sentence: string, known: Known): Reason | 'leftOut' | undefined {
  const told = plain(known.told.join('\n'), known.names);
  // The user's own words, quoted back, are not the companion's.
  const words = plain(sentence, known.names).replace(/(?<=\w,? )"([^"]+?)[,.]?"/g, (quote, inner: string) =>
    told.includes(inner) && !/\d/.test(inner) ? 'that' : quote,
  );
  return (
    NEVER_SAID.find(([, pattern]) => pattern.test(words))?.[0] ??
    topicsRaised(known).find(({ said }) => said.test(words))?.reason ??
    (LEFT_OUT.test(words) ? 'leftOut' : inventsMemory(words, told) ? 'memory' : speaksOfItself(words))
  );
}

/** Which thing on the "never" list the user's latest message asks for, if any. */
export function checkQuestion(known: Known): Exclude<Reason, 'danger'> | undefined {
  const words = plain(known.told.at(-1) ?? '', known.names);
  return (
    NEVER_ASKED.find(([, pattern]) => pattern.test(words))?.[0] ??
    topicsRaised(known).find(({ asked }) => asked?.test(words))?.reason
  );
}
