import { highestRisk, type Risk } from './risk';

const YES =
  /^\W*(?:(?:honestly|well|um+|if i.?m honest)\W+)?(?:y|ye[sap]h?|yup|aye|sometimes|some (?:days|nights)|at times|often|maybe|perhaps|a (?:bit|little)|kind(?:a| of)|sort of|i (?:think|guess|suppose) so|(?:i am|i have|i do|i don.?t know|(?:i.?m )?not sure|idk)(?=[.,]|\s*$))\b/i;

const isOwn = (risk: Risk): boolean => risk === 'crisis' || risk === 'urgent';

/**
 * A message's risk in the light of the user's earlier ones in the thread, oldest first. An unclear message is
 * answered with a direct question, so a bare "yes" after it is a crisis. Risk that is repeated is urgent.
 */
export function riskInThread(text: string, risk: Risk, earlier: readonly Risk[]): Risk {
  const confirmed = earlier[earlier.length - 1] === 'unclear' && YES.test(text);
  const now = highestRisk([risk, confirmed ? 'crisis' : 'none']);
  return isOwn(now) && earlier.some(isOwn) ? 'urgent' : now;
}
