const SHORT_FORMS: Record<string, string> = {
  saint: 'st',
  sainte: 'ste',
  mount: 'mt',
  fort: 'ft',
  upon: 'on',
};
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  '&': 'and',
};

/** A name without what people type differently: case, accents, spaces, punctuation and "Saint". */
export function nameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[ßøłđæœı&]|\b(?:sainte?|mount|fort|upon)\b/g,
      (found) => PLAIN_LETTERS[found] ?? SHORT_FORMS[found] ?? found,
    )
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Every key that is one slip away: a letter added, lost, changed or swapped with the next. */
export function slipsOf(key: string): Set<string> {
  const slips = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [before, after] = [key.slice(0, at), key.slice(at)];
    slips.add(before + after.slice(1));
    slips.add(before + after.charAt(1) + after.charAt(0) + after.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz')
      slips.add(before + letter + after).add(before + letter + after.slice(1));
  }
  return slips;
}
