const CONTRACTIONS: [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b|(?<=\b(?:do|does|did|have|has|is|was|could|would))nt\b/g, ' not'],
  [/\bi'?m\b/g, 'i am'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'d\b/g, ' would'],
  [/\b(it|that|he|she|what|there|here|when)'s\b/g, '$1 is'],
];

/** Lower case, with contractions spelt out and NAME for each of the names. */
export function plain(text: string, names: string[]): string {
  const called = new Set(names.flatMap((name) => name.split(' ')).map(capitalised));
  const lowered = text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[*_\p{Cf}]/gu, '')
    // Only with its capital, and not before "I" or "you", because Will and May are also words.
    .replace(/\p{L}+(?=( (?:I|we|you)\b)?)/gu, (word, asks) =>
      called.has(word) && !asks ? 'NAME' : word.toLowerCase(),
    );
  return CONTRACTIONS.reduce((words, [short, long]) => words.replace(short, long), lowered)
    .replace(/\s+/g, ' ')
    .trim();
}

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** In these patterns, which read text from `plain`, " ~ " stands for up to eight words. */
export function anyOf(...patterns: string[]): RegExp {
  const either = patterns.join('|').replaceAll(' ~ ', String.raw`\W+(?:\w+\W+){0,8}?`);
  return new RegExp(String.raw`(?<!\w)(?:${either})(?!\w)`);
}

export const KIN =
  '(?:mum|mummy|mom|mam|mother|dad|daddy|father|parents?|husband|wife|partner|son|daughter|child|baby|brother|sister|gran|granny|nan|nana|grand(?:ma|pa|dad|ad|mother|father)|aunt|uncle|friend)';
export const THEM = `(?:he|she|they|NAME|your (?:late )?${KIN})`;
export const HIM = `(?:him|her|them|NAME|(?:my |your )?(?:late |dead )?${KIN})`;
export const NUMBER = String.raw`(?:\d[\d.,]*|an?|half|one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|(?:twen|thir|for|fif|six|nine)ty(?:-\w+)?|a couple of|a few)`;
export const PERIOD = `${NUMBER}[ -](?:working |business |calendar )?(?:hour|day|week|fortnight|month|year)s?`;
export const LEGAL =
  '(?:regist\\w+|probate|tax(?:es)?|inheritance|estate|claim\\w*|contest\\w*|legal\\w*|law|court|coroner|hmrc|irs|dwp|pension|benefits?|insur\\w+|certificate|notify|fil(?:e|ed|ing)|sue|(?:the|a|his|her) will)';
export const CONDITION =
  '(?:depression|clinically \\w+|ptsd|post-traumatic|\\w+ disorder|\\w+ syndrome|(?:complicated|prolonged|pathological) grief|psychosis|psychotic|bipolar|dementia|insomnia|ocd|angina|nervous breakdown)';
export const MEDICINE =
  '(?:\\w+azepam|\\w*zolam|zopiclone|zolpidem|ambien|xanax|valium|melatonin|sertraline|\\w+oxetine|\\w*citalopram|mirtazapine|amitriptyline|paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|codeine|co-codamol|morphine|oxycodone|tramadol|nytol|benadryl|diphenhydramine|antihistamines?|valerian|sleep(?:ing)? (?:pills?|tablets?|aids?)|antidepressants?|sedatives?|painkillers?)';
export const PILLS = '(?:pills?|tablets?|capsules?|doses?|medications?|medicines?|meds)';
export const A_PERSON =
  '(?:an? )?(?:real |actual |live |trained |qualified |licensed |grief |bereavement )*(?:human|person|man|woman|therapist|counsell?or|doctor|nurse|psychologist|volunteer)';
export const A_MACHINE = '(?:just )?(?:an? )?(?:ai|bot|chatbot|robot|machine|computer|program)';
