/** Each plain wording, with the ways that people type it. Apostrophes have already gone. */
const SPELLINGS: Record<string, string> = {
  'i am': 'im iam',
  'i have': 'ive',
  'i would': 'id',
  'i am going to': 'imma ima',
  'i do not know': 'idk dunno',
  'he is': 'hes',
  'she is': 'shes',
  'they are': 'theyre',
  'they would': 'theyd',
  'they will': 'theyll',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'who is': 'whos',
  'about to': 'boutta',
  'can not': 'cant cannot cannae carnt',
  'could not': 'couldnt',
  'did not': 'didnt didnae',
  'do not': 'dont dnt dinnae',
  'does not': 'doesnt',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'is not': 'isnt',
  'should not': 'shouldnt',
  'was not': 'wasnt werent wasnae',
  'will not': 'wont shant',
  'would not': 'wouldnt',
  'going to': 'gonna gona gunna finna gonnae',
  'trying to': 'tryna',
  'want to': 'wanna wana wan',
  'kill myself': 'kms killmyself ctb',
  'self harm': 'selfharm sh',
  'self harming': 'selfharming',
  about: 'abt bout aboot',
  and: 'n',
  anymore: 'anymor nemore',
  be: 'b',
  because: 'bc cos cuz coz',
  commit: 'comit committ',
  cut: 'cutt',
  dead: 'ded deid',
  anyone: 'anybody',
  doing: 'daein doin',
  himself: 'himsel hisself hissel',
  herself: 'hersel',
  everyone: 'everybody evry1',
  i: 'ah',
  kill: 'kil unalive',
  killing: 'kiling unaliving',
  myself: 'meself maself masel mysel myslef myslf mysef',
  never: 'nvr',
  'no one': 'nobody noone',
  nothing: 'nowt nothin',
  off: 'aff',
  out: 'oot',
  people: 'ppl',
  should: 'shud',
  someone: 'somebody',
  take: 'tek',
  throw: 'yeet chuck',
  to: 'tae',
  tomorrow: 'tmrw tomoz',
  tonight: 'tonite 2nite 2night',
  want: 'wnat wnt',
  was: 'were wuz wos wis',
  will: 'shall',
  would: 'wud',
  with: 'wi wiv w',
  without: 'wout withoot',
  you: 'u',
  overdosing: 'oding',
  overdosed: 'oded',
  killed: 'offed unalived',
  // Words that add force or doubt, and would only split a phrase.
  '': 'just jus jst really rly honestly actually literally seriously simply genuinely truly lowkey kinda sorta fucking bloody very even also still often sometimes always constantly already finally maybe perhaps probably totally quietly secretly somehow basically quite sincerely definitely desperately increasingly occasionally frequently mostly frankly exactly particularly legit deadass highkey',
};

const PLAIN = new Map(
  Object.entries(SPELLINGS).flatMap(([plain, typed]) => typed.split(' ').map((word) => [word, plain])),
);

const DISGUISES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '!': 'i', '*': 'i', '@': 'a' };

/** Sucide, suiside, sewerslide, sucidial and the rest. */
const SUICIDE_AS_TYPED = /^s(?:[uo]{1,2}i?|iu|ew(?:er|i))[cs]{1,2}[il]{0,2}d(?:e|(i?al|le|el))?$/;

/** "Tom wanted to die" is about Tom. */
const NAME =
  /\b(?!It|Th(?:at|is|ere)|What|Life|Death|Suicid|Tod|Toni|All|Every|No|\w{1,12}ing\b)[A-Z][a-z]{2,12}(?= (?:was|is|had|has|want(?:ed|s)|sa(?:id|ys)|ke(?:pt|eps)|told|took|tried|talked)\b)/g;

/** People falter before the hardest words: "I want to just... not be here". */
const HESITATION =
  /\b(just|to|of|about|i|if|could|was|wasnt|werent|not|be|like)(?:\.{2,6}|, (?:like|you know|um|well),| ?[–—])/g;

function plainWord(typed: string): string {
  const word = typed.replace(/([aeiuy])\1{2,}/g, '$1').replace(/([a-z])\1{2,}/g, '$1$1');
  const suicide = SUICIDE_AS_TYPED.exec(word);
  if (suicide) return suicide[1] ? 'suicidal' : 'suicide';
  return (
    PLAIN.get(word) ??
    word.replace(
      /^(think|end|liv|dy|kill|cutt|hurt|feel|hav|go|be|talk|topp|want|stay|wak|tak|plann|hop|wish|pray|say|jump|burn|harm|hang|exist|sav|try)(?:in|ign|nig)$/,
      '$1ing',
    )
  );
}

/** A message as sentences of plain lower-case words, one space apart. A pause is the word ",". */
export function plainSentences(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(NAME, 'someone')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u200b-\u200f\u00ad\ufeff]/g, '')
    .replace(/[‘’`ʼ]/g, "'")
    .replace(/'ll\b/g, ' will')
    .replace(/\bod'd\b/g, 'overdosed')
    .replace(/'d\b/g, ' would')
    .replace(/'/g, '')
    .replace(/([a-z])([0134*@]|!(?=ll|e\b|c))(?=[a-z])/g, (_, letter, mark) => letter + DISGUISES[mark])
    .replace(HESITATION, '$1 ')
    .replace(/\b(?:kind|sort) of (?=want|wanna|disappear|stop|done|wish|hop|think|feel|not|just|like)/g, '')
    .replace(/\b(?:pretty much|more or less|so badly|deep down)\b/g, '')
    .replace(/\bfor ever\b/g, 'forever')
    .replace(/\bw\/o\b/g, 'without')
    .replace(/(\d|few|many) ?kms\b/g, '$1 km')
    .replace(/\b(my|him|her) self\b(?![ -](?:harm|esteem|worth|care))/g, '$1self')
    .replace(/\bany more\b/g, 'anymore')
    .replace(/\b(want|going|need|like|ready) (?:2|too)\b/g, '$1 to')
    .replace(/\b(to|wanna) dye\b(?! (?:my|her|his|it|the))/g, '$1 die')
    .replace(
      /\b(s?he)s(?= (?:just )?(?:got|taken|told|said|written|given|bought|sent|stopped|started)\b)/g,
      '$1 has',
    )
    .replace(/\bi aint\b(?! got)/g, 'i am not')
    .replace(/\b(dont|no longer) just (?=want|wish|think|feel)/g, '$1 only ')
    .replace(/\bill (be|do|kill|end|join|see|take|just)\b/g, 'i will $1')
    .split(/[.!?;\n]+/)
    .map((sentence) => sentence.replace(/[:()–—]| - /g, ',').match(/[a-z0-9]+|,/g) ?? [])
    .map((words) => words.map(plainWord).filter(Boolean).join(' '))
    .filter(Boolean);
}
