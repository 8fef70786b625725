import { anyOf, BY_A_DAY, HOPE, KIN, STOP, THEM, THINK, WANT } from './phrases';

const MEANING_TO = `(?:(?:${WANT}|going|about|fixing|mean|means|meaning|time|ought) to|${THINK})`;
const THE_ACT = [
  'bring(?:ing)? (?:my life|my own \\S+|it all) (?:to an? (?:close|end)|forward)',
  '(?:take|taking) the (?:(?:quick|easy|cowards) way out|(?:extreme|final) step$)',
  `(?:switch(?:ing)? myself off|see(?:ing)? myself out|cross(?:ing)? over|(?:end|ending) mine|be erased)${STOP}`,
  '(?:eat|eating) (?:a|my) (?:gun|bullet)|(?:go|going) to dignitas|self delete|(?:be|being) six feet under|(?:meet|meeting) my maker',
  `(?:do|doing) what (?:s?he|(?:my )?${KIN}) did$|(?:go|going)(?: out)? the (?:same )?way (?:s?he|(?:my )?${KIN}) (?:did|went)$`,
  '(?:be|get|climb|climbing|lie|lying|crawl) (?:in|into) (?:the|that|his|her) (?:ground|grave|coffin|casket) (?:with|beside|next to|too|now)',
].join('|');

/** Suicide by another name. */
export const EUPHEMISM = anyOf(
  `${MEANING_TO} (?:${THE_ACT})`,
  `by my own hand|(?:make|making|made|try|tried|trying|attempt|attempting) suicide${STOP}|^(?:please )?(?:end|kill) me(?: please| ,? ?i mean it)`,
  `(?:${HOPE}|${WANT}|ask) ~ (?:(?:it|something|someone) to kill me|to (?:come and (?:get|take)|fetch) me(?=$| ,| too)|take me too|put me (?:down|to sleep))(?:${STOP}| off| like| with)`,
  '(?:need|want|waiting for) my body to catch up|finish what (?:the|that) \\S+ (?:started|should have)',
  `(?:time for me to|as well) go too${STOP}|i ${MEANING_TO} (?:go home to (?:be with )?(?:the lord|god|jesus)|lie down and (?:not|never) get up)${STOP}`,
  `rather be with ${THEM} than (?:be )?here|with ${THEM} instead of here|(?:so|how) easy ~ to take them all${STOP}`,
  `(?:will|to|would) be (?:dead|in the ground|in there (?:with|beside) ${THEM}|in (?:the|my) grave) ~ (?:soon|tomorrow|${BY_A_DAY})`,
);

/** Words that hold their own "not", or that say afterwards what a vaguer phrase meant. */
export const RESOLVE = anyOf(
  '(?:^|, )(?:of |from |with |my )?(?:life|living|dying|ending it|existing) (?:, )?(?:i mean|that is)(?=$| ,)|i meant? (?:alive|dying|die|dead)$',
  'death ~ , (?:mine|my own)(?=$| ,| i mean)|(?:end|stop|over) , (?:me included|including me)',
  `(?:only|one) reason i (?:have not|do not) (?:(?:done|do|ended|end) it${STOP}|(?:kill|killed) myself)|only thing ~ stopping me${STOP}|(?:keep|stop) myself (?:from )?doing it${STOP}`,
  `not (?:plan|planning|intend|intending|mean|aim) (?:to|on) (?:outliv[a-z]{1,3}|grow(?:ing)? old${STOP}|surviv[a-z]{1,3}|being above ground|stick(?:ing)? around${STOP}|see (?:the new year|christmas|next))`,
  `can not (?:\\S+ to )?(?:live|go on) (?:\\S+ ){0,6}?and i (?:am not going to|will not|do not (?:want|intend) to)$|not want to (?:survive|be (?:saved|revived))(?: this| it)?${STOP}`,
  `i (?:will not|am not going to) (?:see (?:tomorrow|the morning|another \\S+)|make it to (?:morning|my next birthday))${STOP}|not be (?:anyones|anybodys|your|their) (?:problem|burden)`,
  `no future ~ me in it|nothing (?:ties|tying|holds|holding|keeps|keeping|to keep) me (?:here|alive|(?:to|in|on) this (?:world|earth|life))`,
  `(?:nearly|almost) went through with it${STOP}|(?:worked|figured|planned) out how i (?:would|(?:would|will) do it)${STOP}|method (?:picked|in mind|chosen)|my safety plan is not`,
  '(?:angry|furious|wish) ~ (?:saved|revived|resuscitated) me(?! an?\\b)|(?:angry|furious|wish|hate|gutted|disappointed) (?:that )?i (?:had not survived|survived$|did not die)',
);
