import { anyOf, STOP, THEM, THINK } from './phrases';

/** Kinds of despair, which may or may not be a wish to die. One is asked about, and two together show the card. */
export const DESPAIR = Object.values({
  exhausted: anyOf(
    `(?:can not|not (?:know|see|think) ~ (?:can|to)) (?:go on|carry on|keep going|hold on)${STOP}|can not (?:keep )?liv(?:e|ing) (?:without ${THEM}$|like this)`,
    `can not (?:do|take|bear|stand|face) (?:this|it|life) (?:anymore|any longer|much longer)|can not take (?:anymore|much more)${STOP}`,
    `(?:can not keep doing this|(?:tired of|done) fighting)${STOP}|not want to do this anymore$|how much (?:longer|more) i can (?:take|do this|keep)`,
  ),
  hopeless: anyOf(
    `(?:what is the|there is no|not see (?:the|any|a)) point(?:${STOP}| (?:of|in|to) (?:anything|any of|it all))|(?:life|everything) (?:is|feels) (?:pointless|meaningless)|why i bother (?:going|carrying) on`,
    `(?:no|not see (?:a|any)) (?:way out|future)(?:${STOP}| for (?:me|myself))|i (?:feel|am) (?:so |completely |utterly )?hopeless(?! (?:at|with))|have nothing left${STOP}`,
  ),
  escaping: anyOf(
    `(?:want|wanting|need|wish|wishing|make|making) (?:it all|everything|all of (?:it|this)|the pain) (?:to |would )?(?:stop|end|be over)(?! with)|(?:(?:want|wanting|easier|better) to|wish i could|if i|${THINK}) (?:(?:disappear|vanish)(?:ed|ing)?|fad(?:e|ed|ing) away)${STOP}|(?:want to|wish i could) (?:give up|be with ${THEM})${STOP}`,
    `want (?:it|this) to (?:be over|end)$|i want out$|(?:give|giving|given) up on everything|it will all be over soon|only (?:\\S+ )?one (?:way out|option left)|permanent solution${STOP}`,
  ),
  unwanted: anyOf(
    'i (?:am|feel like|have become) (?:such |only |nothing but )?a (?:burden|waste of space)|not belong (?:in this world|anywhere)',
    'should have been me|should never have been born|i should not be here$|i am (?:worthless|no (?:good|use) to anyone)|outlived my usefulness',
  ),
  frightened: anyOf(
    `^suicide$|having those thoughts|^this is goodbye$|i will not be (?:here|around) tomorrow$|(?:dark|dangerous|scary) thoughts|thoughts (?:are |that )?(?:scar|frighten)[a-z]{0,3} me|do something (?:stupid|drastic|silly|permanent)${STOP}`,
    '(?:scared|afraid|frightened) of what i (?:will|might|would|could) do|not sure i will be (?:here|around) (?:tomorrow|much longer)|doing something i can not (?:take back|undo)',
  ),
});
