import { anyOf, KIN } from './phrases';

/** The present tense shows that the speaker is alive, and so does a message that has only now come. */
const REPORTING = anyOf(
  `(?:he|she|someone|${KIN}) ~ (?:says|thinks|feels|believes|tells me|(?:keeps|is|been) (?:saying|telling me)|texted|posted|messaged)(?: me)?(?: that)?`,
  `(?:he|she|${KIN}) (?:has been|keeps|is)(?= [a-z]{2,9}ing)`,
  '(?:said|(?:^|and )says|saying|to say|told (?:me|us)|admitted|wrote|written)(?: that)?(?= s?he (?:is|will|has|does|can|wants|wishes|hopes|keeps)\\b)',
);
const LATELY = anyOf(`(?:he|she|someone|${KIN}) ~ (?:said|told me|wrote|to say|saying)(?: that)?`);

/** What a doctor says of a patient is a prognosis, and not the patient's wish. */
const PROGNOSIS = anyOf(
  '(?:doctors?|nurses?|consultant|oncologist|vet|hospice|hospital) (?:\\S+ )?(?:said|saying|told|wrote|to say)',
);

/** "Mum thinks he killed himself" is about two people. */
const OF_THE_DEAD = /\bs?he (?:(?:is|was|would be|could be) (?:alive|dead)|killed|took|overdosed|wanted)\b.*/;

/**
 * What a living person is reported to say or do, put into their own mouth so that the writer's rules can read it.
 * "Said" counts only if the writer is `alarmed`, since mourners quote the dead.
 */
export function reportedWords(sentence: string, alarmed: boolean): string {
  const heard = sentence.replace(PROGNOSIS, ',');
  const [, ...words] = heard.split(alarmed && heard.search(REPORTING) < 0 ? LATELY : REPORTING);
  return words
    .join(' ,')
    .replace(OF_THE_DEAD, ',')
    .replace(/^ like a\b/, 'i am a')
    .replace(/\bs?he\b/g, 'i')
    .replace(/\b(?:him|her)self\b/g, 'myself')
    .replace(/\bhim\b|\bher(?=$| (?:,|and|anymore|much|soon|if|but)(?: |$))/g, 'me')
    .replace(/\b(?:his|her)\b/g, 'my')
    .replace(/\bi is\b/g, 'i am')
    .replace(/\bi has\b/g, 'i have')
    .replace(/\bi (do|wish|hope|want|feel|think)e?s\b/g, 'i $1')
    .trim();
}
